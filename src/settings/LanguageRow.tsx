import { router } from "expo-router";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { useTranslation } from "react-i18next";

import { LANGUAGES } from "../i18n/languages";
import { useLanguage } from "../i18n/languageStore";
import { SettingsRow } from "../ui/settings/SettingsRow";

export function LanguageRow() {
  const { t } = useTranslation("settings");
  const language = useLanguage();

  return (
    <SettingsRow
      icon={TranslateIcon}
      label={t("language")}
      value={LANGUAGES[language].nativeName}
      onPress={() => router.navigate("/settings/language")}
    />
  );
}
