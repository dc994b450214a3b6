import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatDuration } from "../i18n/formatting";
import { MEDIA_WIDTH } from "../messages/bubble/bubbleLayout";
import { BubblePressable } from "../messages/bubble/BubblePressable";
import { MessageMetadata } from "../messages/bubble/MessageMetadata";
import type { Message } from "../messages/data/types";
import { Icon } from "../ui/Icon";
import { LtrText } from "../ui/LtrText";
import { LtrView } from "../ui/LtrView";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { radii, spacing } from "../ui/theme/tokens";
import { cyclePlaybackRate, useNotePlaybackStore } from "./playback/playback";
import { PLAY_BUTTON_SIZE, PlayButton } from "./playback/PlayButton";
import { SeekBar } from "./playback/SeekBar";
import { useNotePlayback } from "./playback/useNotePlayback";
import { VOICE_EFFECT_ICONS } from "./voiceEffects";

/** The content of a voice note's bubble, including its time and status. */
export function VoiceMessage({ message }: { message: Message }) {
  const { t } = useTranslation("voiceNotes");
  const styles = useStyles();
  const { positionMs } = useNotePlayback(message.id);
  const rate = useNotePlaybackStore((state) => state.rate);
  // Both are absent while the server applies the effect.
  const media = message.media ?? message.attachment;
  const durationMs = media?.durationMs ?? 0;

  return (
    <LtrView style={styles.player}>
      {media ? (
        <PlayButton noteId={message.id} media={media} />
      ) : (
        <View style={styles.spinner}>
          <Spinner />
        </View>
      )}
      <View style={styles.column}>
        <View style={styles.line}>
          <View style={styles.seekBar}>
            <SeekBar
              noteId={message.id}
              levels={media?.waveform ?? []}
              durationMs={durationMs}
            />
          </View>
          <BubblePressable
            aria-label={t("speed", { rate })}
            hitSlop={9}
            onPress={cyclePlaybackRate}
            style={styles.rate}
          >
            <LtrText variant="label" align="center">
              {t("rate", { rate })}
            </LtrText>
          </BubblePressable>
        </View>
        <View style={styles.details}>
          <View style={styles.description}>
            {media && (
              <Text variant="caption" tone="muted">
                {formatDuration((positionMs || durationMs) / 1000)}
              </Text>
            )}
            {message.effect !== "none" && (
              <View style={styles.effect}>
                <Icon
                  icon={VOICE_EFFECT_ICONS[message.effect]}
                  size={16}
                  tone="muted"
                  weight="fill"
                />
                <Text
                  variant="caption"
                  tone="muted"
                  numberOfLines={1}
                  style={styles.effectName}
                >
                  {t(`effects.${message.effect}`)}
                </Text>
              </View>
            )}
          </View>
          <View style={styles.metadata}>
            <MessageMetadata message={message} />
          </View>
        </View>
      </View>
    </LtrView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  player: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    width: MEDIA_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
  },
  spinner: { alignItems: "center", width: PLAY_BUTTON_SIZE },
  column: { flex: 1, gap: spacing.xs },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  seekBar: { flex: 1 },
  rate: {
    minWidth: 38,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.indicator,
  },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 6,
  },
  description: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  effect: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
  },
  effectName: { flexShrink: 1 },
  metadata: { flexShrink: 0 },
}));
