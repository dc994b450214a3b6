import { SelectionIcon } from "../SelectionIcon";
import {
  type SettingsRowContent,
  SettingsRowLayout,
} from "./SettingsRowLayout";

interface SettingsRadioRowProps extends SettingsRowContent {
  isSelected: boolean;
  onPress: () => void;
}

export function SettingsRadioRow({
  isSelected,
  ...rowProps
}: SettingsRadioRowProps) {
  return (
    <SettingsRowLayout
      accessibilityRole="radio"
      aria-checked={isSelected}
      {...rowProps}
    >
      <SelectionIcon isSelected={isSelected} />
    </SettingsRowLayout>
  );
}
