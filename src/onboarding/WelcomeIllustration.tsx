import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { ILLUSTRATION_SEEDS } from "../ui/avatar/avatarColors";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { Icon } from "../ui/Icon";
import { Logo } from "../ui/Logo";
import { radii } from "../ui/theme/tokens";
import { useTheme } from "../ui/theme/useTheme";

const CANVAS_SIZE = 340;
const GLOW_SIZE = 400;
const RING_RADII = [100, 150];
/** Offsets are from the center of the canvas. */
const AVATARS = [
  { seed: ILLUSTRATION_SEEDS.pink, size: 56, x: -115, y: -81 },
  { seed: ILLUSTRATION_SEEDS.teal, size: 48, x: 97, y: -103 },
  { seed: ILLUSTRATION_SEEDS.orange, size: 56, x: 131, y: 65 },
  { seed: ILLUSTRATION_SEEDS.blue, size: 44, x: -107, y: 85 },
];
const CALL_BADGE_OFFSET = { x: 15, y: 101 };

function getOffsetStyle({ x, y }: { x: number; y: number }): ViewStyle {
  return {
    position: "absolute",
    transform: [{ translateX: x }, { translateY: y }],
  };
}

/** Fills the height that the form leaves, and scales down to fit it. */
export function WelcomeIllustration() {
  const { colors } = useTheme();
  const [scale, setScale] = useState(1);

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(
          Math.min(layout.width, layout.height, CANVAS_SIZE) / CANVAS_SIZE,
        )
      }
      style={[styles.container, styles.centered]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.centered,
          { transform: [{ scale }] },
        ]}
      >
        <Svg width={GLOW_SIZE} height={GLOW_SIZE} style={styles.glow}>
          <Defs>
            <RadialGradient id="welcomeGlow">
              <Stop
                offset={0.2}
                stopColor={colors.accent.fill}
                stopOpacity={0.26}
              />
              <Stop offset={1} stopColor={colors.accent.fill} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle
            cx="50%"
            cy="50%"
            r={GLOW_SIZE / 2}
            fill="url(#welcomeGlow)"
          />
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              cx="50%"
              cy="50%"
              r={radius}
              fill="none"
              stroke={colors.accent.text}
              strokeOpacity={0.18}
            />
          ))}
        </Svg>
        <View>
          <Logo size={104} />
        </View>
        {AVATARS.map((avatar) => (
          <View key={avatar.seed} style={getOffsetStyle(avatar)}>
            <UserAvatar userId={avatar.seed} size={avatar.size} />
          </View>
        ))}
        <View
          style={[
            getOffsetStyle(CALL_BADGE_OFFSET),
            styles.callBadge,
            styles.centered,
            { backgroundColor: colors.success.fill },
          ]}
        >
          <Icon
            icon={PhoneIcon}
            size={20}
            weight="fill"
            color={colors.success.onFill}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 140, pointerEvents: "none" },
  centered: { alignItems: "center", justifyContent: "center" },
  glow: { position: "absolute" },
  callBadge: { width: 40, height: 40, borderRadius: radii.pill },
});
