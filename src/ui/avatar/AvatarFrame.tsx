import { type ReactNode, use } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { createThemedStyles } from "../theme/createThemedStyles";
import { AvatarPhotoContext } from "./AvatarPhotoContext";

const RADIUS_RATIOS = { circle: 0.5, square: 0.28 };

export interface AvatarProps {
  size: number;
  /** The `avatarUrl` of the user, group or channel. */
  photoUrl?: string | null;
  style?: StyleProp<ViewStyle>;
}

interface AvatarFrameProps extends AvatarProps {
  shape: keyof typeof RADIUS_RATIOS;
  /** The generated artwork, which stays visible until the photo has loaded. */
  children: ReactNode;
}

export function AvatarFrame({
  size,
  shape,
  photoUrl,
  style,
  children,
}: AvatarFrameProps) {
  const styles = useStyles();
  const Photo = use(AvatarPhotoContext);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          borderRadius: size * RADIUS_RATIOS[shape],
        },
        style,
      ]}
    >
      {children}
      {photoUrl ? <Photo url={photoUrl} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: "hidden", backgroundColor: colors.raised },
}));
