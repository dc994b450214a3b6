import type { StyleProp, ViewStyle } from "react-native";
import { Badge as PaperBadge } from "react-native-paper";

import { formatBadgeCount } from "../i18n/formatting";
import { MAX_COMPACT_FONT_SCALE } from "./text/typography";
import { useTextStyle } from "./text/useTextStyle";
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
  const textStyle = useTextStyle({
    variant: "badge",
    tone: isMuted ? "inverse" : "onAccent",
    align: "center",
  });
  if (count <= 0) {
    return null;
  }
  return (
    <PaperBadge
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={[textStyle, styles.badge, isMuted && styles.muted, style]}
    >
      {formatBadgeCount(count)}
    </PaperBadge>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignSelf: "auto",
    height: "auto",
    lineHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent.fill,
  },
  muted: { backgroundColor: colors.muted },
}));
