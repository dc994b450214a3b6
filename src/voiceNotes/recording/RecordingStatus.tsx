import { useKeepAwake } from "expo-keep-awake";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { formatDuration } from "../../i18n/formatting";
import { Icon } from "../../ui/Icon";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/theme/tokens";
import { Waveform } from "../Waveform";
import type { VoiceRecording } from "./VoiceRecording";

interface RecordingStatusProps {
  recording: VoiceRecording;
  isLocked: boolean;
}

/** Covers the composer's input instead of replacing it, which would close the keyboard under the user's finger. */
export function RecordingStatus({ recording, isLocked }: RecordingStatusProps) {
  const { t } = useTranslation("voiceNotes");
  const styles = useStyles();
  const { durationMs, levels } = useStore(recording.store);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.cover}>
      <View style={styles.status}>
        {isLocked && (
          <IconButton
            icon={TrashIcon}
            label={t("discard")}
            variant="soft"
            hue="danger"
            onPress={() => void recording.discardRecording()}
          />
        )}
        <View style={[styles.indicator, !isLocked && styles.firstItem]} />
        <Text
          role="timer"
          variant="secondaryStrong"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.duration}
        >
          {formatDuration(durationMs / 1000)}
        </Text>
        <View style={styles.waveform}>
          <Waveform isLive levels={levels} progress={1} />
        </View>
        {!isLocked && (
          <View style={styles.hint}>
            <Icon
              icon={CaretLeftIcon}
              size={16}
              tone="muted"
              weight="bold"
              isDirectional
            />
            <Text
              variant="secondary"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.hintText}
            >
              {t("slideToCancel")}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    position: "absolute",
    top: 0,
    bottom: 0,
    start: 0,
    end: MIN_TOUCH_SIZE,
    justifyContent: "flex-end",
    padding: 3,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  status: {
    height: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingEnd: 15,
  },
  indicator: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.danger.fill,
  },
  firstItem: { marginStart: 15 },
  duration: { flexShrink: 0, minWidth: 32, fontVariant: ["tabular-nums"] },
  waveform: { flex: 1 },
  hint: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
  },
  hintText: { flexShrink: 1 },
}));
