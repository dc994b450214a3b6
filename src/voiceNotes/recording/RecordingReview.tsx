import { useMutation } from "@tanstack/react-query";
import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { showErrorToast } from "../../connection/showErrorToast";
import { formatDuration } from "../../i18n/formatting";
import { createOutboxMedia } from "../../media/outboxUploads";
import { ComposerCard } from "../../messages/composer/ComposerCard";
import { useConversationContext } from "../../messages/ConversationContext";
import { useServices } from "../../services/useServices";
import { IconButton } from "../../ui/IconButton";
import { LtrView } from "../../ui/LtrView";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { MIN_TOUCH_SIZE, spacing } from "../../ui/theme/tokens";
import { resampleWaveform } from "../levels";
import { pauseNote, playNote, stopNote } from "../playback/playback";
import { SeekBar } from "../playback/SeekBar";
import { useNotePlayback } from "../playback/useNotePlayback";
import type { VoiceEffect } from "../voiceEffects";
import { createPreviewLoader, stageRecording } from "./createPreviewLoader";
import { EffectPicker } from "./EffectPicker";
import type { VoiceRecording } from "./VoiceRecording";

const NOTE_ID = "recording";
const LEVEL_COUNT = 48;

interface RecordingReviewProps {
  recording: VoiceRecording;
  header?: ReactNode;
}

/** Replaces the composer after recording, to listen, choose an effect, and send or discard. */
export function RecordingReview({ recording, header }: RecordingReviewProps) {
  const { t } = useTranslation(["voiceNotes", "media", "common"]);
  const { files, voiceAudio } = useServices();
  const { sendContent } = useConversationContext();
  const { uri, durationMs, levels } = useStore(recording.store);
  const { isPlaying, positionMs } = useNotePlayback(NOTE_ID);
  const [effect, setEffect] = useState<VoiceEffect>("none");
  const waveform = useMemo(
    () => resampleWaveform(levels, LEVEL_COUNT),
    [levels],
  );

  const loadPreview = useMemo(
    () => createPreviewLoader(files, uri),
    [files, uri],
  );
  const previewMutation = useMutation({ mutationFn: loadPreview });
  const sendMutation = useMutation({
    mutationFn: async () =>
      createOutboxMedia(files, await stageRecording(files, uri)),
    onSuccess: (attachment) => {
      sendContent(
        { kind: "voice", effect },
        { ...attachment, durationMs, waveform },
      );
      recording.closeReview();
    },
    onError: showErrorToast,
  });

  function playPreview(previewEffect: VoiceEffect): void {
    // Callbacks passed to `mutate` run only for the latest call, and not after unmount.
    previewMutation.mutate(previewEffect, {
      onSuccess: (previewUri) =>
        previewUri && playNote(voiceAudio, NOTE_ID, previewUri),
      onError: showErrorToast,
    });
  }

  function selectEffect(newEffect: VoiceEffect): void {
    setEffect(newEffect);
    stopNote();
    playPreview(newEffect);
  }

  return (
    <ComposerCard>
      {header}
      <EffectPicker selectedEffect={effect} onSelect={selectEffect} />
      <View style={styles.row}>
        <IconButton
          icon={TrashIcon}
          label={t("discard")}
          variant="soft"
          hue="danger"
          onPress={() => void recording.discardRecording()}
        />
        <LtrView style={styles.player}>
          {previewMutation.isPending ? (
            <View style={styles.spinner}>
              <Spinner />
            </View>
          ) : (
            <IconButton
              icon={isPlaying ? PauseIcon : PlayIcon}
              label={t(
                isPlaying ? "media:playback.pause" : "media:playback.play",
              )}
              weight="fill"
              onPress={isPlaying ? pauseNote : () => playPreview(effect)}
            />
          )}
          <View style={styles.seekBar}>
            <SeekBar
              noteId={NOTE_ID}
              levels={waveform}
              durationMs={durationMs}
            />
          </View>
          <Text
            variant="label"
            tone="muted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.duration}
          >
            {formatDuration((positionMs || durationMs) / 1000)}
          </Text>
        </LtrView>
        <IconButton
          icon={PaperPlaneRightIcon}
          label={t("common:send")}
          variant="filled"
          weight="fill"
          isDirectional
          isDisabled={sendMutation.isPending}
          onPress={() => sendMutation.mutate()}
        />
      </View>
    </ComposerCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: 3 },
  player: { flex: 1, flexDirection: "row", alignItems: "center" },
  spinner: { alignItems: "center", width: MIN_TOUCH_SIZE },
  seekBar: { flex: 1 },
  duration: { marginHorizontal: spacing.sm, fontVariant: ["tabular-nums"] },
});
