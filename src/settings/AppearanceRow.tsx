import { CircleHalfIcon } from "phosphor-react-native/src/icons/CircleHalf";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "../ui/overlays/Sheet";
import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRadioRow } from "../ui/settings/SettingsRadioRow";
import { SettingsRow } from "../ui/settings/SettingsRow";
import { APPEARANCES, useAppearanceStore } from "../ui/theme/appearanceStore";

export function AppearanceRow() {
  const { t } = useTranslation("settings");
  const { appearance: selectedAppearance, setAppearance } =
    useAppearanceStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon={CircleHalfIcon}
        label={t("appearance.title")}
        value={t(`appearance.${selectedAppearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("appearance.title")}
      >
        <SettingsGroup>
          {APPEARANCES.map((appearance) => (
            <SettingsRadioRow
              key={appearance}
              label={t(`appearance.${appearance}`)}
              isSelected={appearance === selectedAppearance}
              onPress={() => setAppearance(appearance)}
            />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
