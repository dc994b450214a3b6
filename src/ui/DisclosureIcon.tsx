import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";

import { Icon } from "./Icon";

/** Marks a row that opens another screen. */
export function DisclosureIcon() {
  return (
    <Icon
      icon={CaretRightIcon}
      size={16}
      tone="muted"
      weight="bold"
      isDirectional
    />
  );
}
