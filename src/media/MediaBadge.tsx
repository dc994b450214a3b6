import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatDuration } from "../i18n/formatting";
import { joinDetails } from "../i18n/joinDetails";
import { spacing } from "../ui/theme/tokens";
import { formatFileSize } from "./formatFileSize";
import { MediaLabel } from "./MediaLabel";
import type { Media } from "./types";

interface MediaBadgeProps {
  media: Media;
  hasSize: boolean;
}

/** The duration, "GIF" and download size in the corner of a preview. */
export function MediaBadge({ media, hasSize }: MediaBadgeProps) {
  const { t } = useTranslation("media");
  const text = joinDetails([
    media.kind === "animation" && t("kinds.animation"),
    media.durationMs && formatDuration(Math.round(media.durationMs / 1000)),
    hasSize && formatFileSize(media.sizeBytes),
  ]);

  return text === "" ? null : <MediaLabel text={text} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: spacing.sm, start: spacing.sm },
});
