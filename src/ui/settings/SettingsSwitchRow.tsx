import {
  type SettingsRowContent,
  SettingsRowLayout,
} from "./SettingsRowLayout";
import { SwitchIndicator } from "./SwitchIndicator";

interface SettingsSwitchRowProps extends SettingsRowContent {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SettingsSwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SettingsSwitchRowProps) {
  return (
    <SettingsRowLayout
      accessibilityRole="switch"
      aria-checked={value}
      onPress={() => {
        onValueChange(!value);
      }}
      {...rowProps}
    >
      <SwitchIndicator isOn={value} />
    </SettingsRowLayout>
  );
}
