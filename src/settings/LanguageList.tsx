import { useState } from "react";
import { useTranslation } from "react-i18next";

const SORTED_LANGUAGES = [...LANGUAGE_CODES].sort((first, second) =>
  LANGUAGES[first].nativeName.localeCompare(LANGUAGES[second].nativeName, "en"),
);

import { LANGUAGE_CODES, LANGUAGES } from "../i18n/languages";
import { setLanguage, useLanguage } from "../i18n/languageStore";
import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRadioRow } from "../ui/settings/SettingsRadioRow";

/** Lists the current language first, and applies a language as soon as it is selected. */
export function LanguageList({ onSelect }: { onSelect?: () => void }) {
  const { t } = useTranslation("settings");
  const selectedLanguage = useLanguage();
  // The order stays fixed, so that a row does not move when it is selected.
  const [initialLanguage] = useState(selectedLanguage);
  const languages = [
    initialLanguage,
    ...SORTED_LANGUAGES.filter((language) => language !== initialLanguage),
  ];

  return (
    <SettingsGroup footnote={t("languageRestartNotice")}>
      {languages.map((language) => (
        <SettingsRadioRow
          key={language}
          label={LANGUAGES[language].nativeName}
          description={t(`languageNames.${language}`)}
          isSelected={language === selectedLanguage}
          onPress={() => {
            setLanguage(language);
            onSelect?.();
          }}
        />
      ))}
    </SettingsGroup>
  );
}
