import {
  type StyleProp,
  useWindowDimensions,
  type ViewStyle,
} from "react-native";
import { Badge as PaperBadge } from "react-native-paper";

import { formatBadgeCount } from "../i18n/formatting";
import { MAX_COMPACT_FONT_SCALE } from "./text/typography";
import { useTextStyle } from "./text/useTextStyle";
import { createThemedStyles } from "./theme/createThemedStyles";
import { radii } from "./theme/tokens";

const SIZE = 20;

interface BadgeProps {
  count: number;
  isMuted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows `count`, capped at 99+. Renders nothing for zero. */
export function Badge({ count, isMuted, style }: BadgeProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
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
      // The minimum width grows with the line height, so that one digit stays in a circle.
      size={SIZE * Math.min(fontScale, MAX_COMPACT_FONT_SCALE)}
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
    lineHeight: SIZE,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent.fill,
  },
  muted: { backgroundColor: colors.muted },
}));
