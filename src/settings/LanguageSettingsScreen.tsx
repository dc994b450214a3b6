import { useTranslation } from "react-i18next";

import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { LanguageList } from "./LanguageList";

export function LanguageSettingsScreen() {
  const { t } = useTranslation("settings");

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader title={t("language")} />}
    >
      <LanguageList />
    </Screen>
  );
}
