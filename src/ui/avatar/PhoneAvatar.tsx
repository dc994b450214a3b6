import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";

import { IconCircle } from "../IconCircle";
import type { AvatarProps } from "./AvatarFrame";

/** Represents a phone number that is reached with credit. */
export function PhoneAvatar({ size, style }: Omit<AvatarProps, "photoUrl">) {
  return (
    <IconCircle icon={DeviceMobileIcon} hue="paid" size={size} style={style} />
  );
}
