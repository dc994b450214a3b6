import type { VideoPlayer } from "expo-video";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDuration } from "../../i18n/formatting";
import { IconButton } from "../../ui/IconButton";
import { LtrView } from "../../ui/LtrView";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/theme/tokens";
import { applyOpacity } from "../../ui/theme/tones";
import { SeekSlider } from "../SeekSlider";
import { useVideoPlayback } from "./useVideoPlayback";

const THUMB_SIZE = 14;

interface VideoControlsProps {
  player: VideoPlayer;
  durationMs: number;
}

export function VideoControls({ player, durationMs }: VideoControlsProps) {
  const { t } = useTranslation("media");
  const styles = useStyles();
  const { isPlaying, positionMs, seekTo, togglePlayback } =
    useVideoPlayback(player);
  const progress = durationMs > 0 ? Math.min(1, positionMs / durationMs) : 0;

  const renderTime = (timeMs: number) => (
    <Text
      variant="label"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.time}
    >
      {formatDuration(Math.round(timeMs / 1000))}
    </Text>
  );

  return (
    <LtrView style={styles.controls}>
      <IconButton
        icon={isPlaying ? PauseIcon : PlayIcon}
        label={t(isPlaying ? "playback.pause" : "playback.play")}
        variant="filled"
        weight="fill"
        onPress={togglePlayback}
      />
      {renderTime(positionMs)}
      <View style={styles.slider}>
        <SeekSlider
          label={t("kinds.video")}
          positionMs={positionMs}
          durationMs={durationMs}
          onSeek={seekTo}
        >
          <View style={styles.track}>
            <View
              style={[styles.segment, styles.elapsed, { flexGrow: progress }]}
            />
            <View style={styles.thumb} />
            <View style={[styles.segment, { flexGrow: 1 - progress }]} />
          </View>
        </SeekSlider>
      </View>
      {renderTime(durationMs)}
    </LtrView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  time: { paddingHorizontal: spacing.xs, fontVariant: ["tabular-nums"] },
  slider: { flex: 1, marginHorizontal: spacing.xs },
  track: { height: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
  segment: {
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.onMedia, 0.28),
  },
  elapsed: { backgroundColor: colors.accent.fill },
  thumb: {
    zIndex: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.onMedia,
  },
}));
