import { router } from "expo-router";
import { ChatTeardropTextIcon } from "phosphor-react-native/src/icons/ChatTeardropText";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PinSheet } from "../../profile/PinSheet";
import { EmptyState } from "../../ui/states/EmptyState";

export function EmptyConversationList() {
  const { t } = useTranslation("conversations");
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  return (
    <>
      <EmptyState
        hasAvatars
        icon={ChatTeardropTextIcon}
        title={t("list.emptyTitle")}
        message={t("list.emptyMessage")}
        action={{
          label: t("findFriends"),
          onPress: () => router.navigate("/discover"),
        }}
        secondaryAction={{
          label: t("list.sharePin"),
          onPress: () => setIsPinSheetOpen(true),
        }}
      />
      <PinSheet
        isOpen={isPinSheetOpen}
        onClose={() => setIsPinSheetOpen(false)}
      />
    </>
  );
}
