import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { getAvatarColors } from "./avatarColors";

/** Fills its parent with a radial gradient in the hue of the user's avatar. */
export function AvatarGradient({ userId }: { userId: string }) {
  const gradientId = useId();
  const { base, dark } = getAvatarColors(userId);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cy="40%" r="75%">
            <Stop offset={0} stopColor={base} />
            <Stop offset={1} stopColor={dark} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
