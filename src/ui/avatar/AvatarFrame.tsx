import { Image, type ImageSource } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { createThemedStyles } from "../theme/createThemedStyles";
import { durations } from "../theme/tokens";

const RADIUS_RATIOS = { circle: 0.5, square: 0.28 };

export interface AvatarProps {
  size: number;
  photo?: ImageSource | null;
  style?: StyleProp<ViewStyle>;
}

interface AvatarFrameProps extends AvatarProps {
  shape: keyof typeof RADIUS_RATIOS;
  /** The generated artwork, which stays visible until `photo` has loaded. */
  children: ReactNode;
}

export function AvatarFrame({
  size,
  shape,
  photo,
  style,
  children,
}: AvatarFrameProps) {
  const styles = useStyles();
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
      {photo && (
        <Image
          source={photo}
          recyclingKey={photo.uri}
          transition={durations.fadeMs}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: "hidden", backgroundColor: colors.raised },
}));
