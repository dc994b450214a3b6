import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDuration } from "../i18n/formatting";
import { joinDetails } from "../i18n/joinDetails";
import { Text } from "../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../ui/text/typography";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { radii, spacing } from "../ui/theme/tokens";
import { formatFileSize } from "./formatFileSize";
import type { Media } from "./types";

interface MediaBadgeProps {
  media: Media;
  hasSize: boolean;
  isInCorner?: boolean;
}

/** The duration, "GIF" and download size of a preview. */
export function MediaBadge({
  media,
  hasSize,
  isInCorner = true,
}: MediaBadgeProps) {
  const { t } = useTranslation("media");
  const styles = useStyles();
  const labels = [
    media.kind === "animation" && t("kinds.animation"),
    media.durationMs && formatDuration(Math.round(media.durationMs / 1000)),
    hasSize && formatFileSize(media.sizeBytes),
  ].filter(Boolean);

  if (labels.length === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, isInCorner && styles.corner]}>
      <Text
        variant="badge"
        tone="onMedia"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {joinDetails(labels)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  corner: { position: "absolute", top: spacing.sm, start: spacing.sm },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
}));
