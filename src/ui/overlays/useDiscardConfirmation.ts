import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { requestConfirmation } from "./dialogStore";

/** Asks before the back button, Android back or a swipe closes a screen that has unsaved changes. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const { t } = useTranslation("common");
  const [isDiscarded, setIsDiscarded] = useState(false);

  usePreventRemove(hasChanges && !isDiscarded, async ({ repeat }) => {
    const isConfirmed = await requestConfirmation({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsDiscarded(true);
      repeat();
    }
  });
}
