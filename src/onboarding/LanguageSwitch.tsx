import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { LANGUAGES } from "../i18n/languages";
import { useLanguage } from "../i18n/languageStore";
import { LanguageList } from "../settings/LanguageList";
import { Chip } from "../ui/Chip";
import { Sheet } from "../ui/overlays/Sheet";

export function LanguageSwitch({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation("settings");
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <Chip
        icon={TranslateIcon}
        label={LANGUAGES[language].nativeName}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={t("language")}>
        <LanguageList onSelect={closeSheet} />
      </Sheet>
    </>
  );
}
