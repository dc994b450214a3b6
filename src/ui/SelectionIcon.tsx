import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";

import { Icon } from "./Icon";
import type { Hue } from "./theme/themes";

interface SelectionIconProps {
  isSelected: boolean;
  hue?: Hue;
}

export function SelectionIcon({
  isSelected,
  hue = "accent",
}: SelectionIconProps) {
  return isSelected ? (
    <Icon icon={CheckCircleIcon} tone={hue} weight="fill" />
  ) : (
    <Icon icon={CircleIcon} tone="muted" />
  );
}
