import { type StyleProp, View, type ViewStyle } from "react-native";

import { formatBadgeCount } from "../i18n/formatting";
import { Text } from "./Text";
import { MAX_COMPACT_FONT_SCALE } from "./text/typography";
import { createThemedStyles } from "./theme/createThemedStyles";
import { radii } from "./theme/tokens";

interface BadgeProps {
  count: number;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows `count`, capped at 99+. Renders nothing for zero. */
export function Badge({ count, isMuted, style }: BadgeProps) {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, isMuted && styles.muted, style]}>
      <Text
        variant="badge"
        tone="onAccent"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.accent.fill,
  },
  muted: { backgroundColor: colors.muted },
}));
