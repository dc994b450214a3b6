import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";

import { Icon } from "../Icon";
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
      {isSelected ? (
        <Icon icon={CheckCircleIcon} tone="accent" weight="fill" />
      ) : (
        <Icon icon={CircleIcon} tone="muted" />
      )}
    </SettingsRowLayout>
  );
}
