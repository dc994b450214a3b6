import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { use } from "react";
import { useTranslation } from "react-i18next";

import { MediaHostContext } from "../../media/MediaHostContext";
import { ProgressRing } from "../../media/ProgressRing";
import type { Media } from "../../media/types";
import { useMediaFile } from "../../media/useMediaFile";
import {
  type MediaAction,
  useTransferAction,
} from "../../media/useTransferAction";
import { useServices } from "../../services/useServices";
import { Icon } from "../../ui/Icon";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii } from "../../ui/theme/tokens";
import { useTheme } from "../../ui/theme/useTheme";
import { downloadAndPlayNote, pauseNote, playNote } from "./playback";
import { useNotePlayback } from "./useNotePlayback";

export const PLAY_BUTTON_SIZE = 40;

interface PlayButtonProps {
  noteId: string;
  media: Media;
}

/** Plays and pauses a voice note. It also downloads a missing file, and cancels a transfer. */
export function PlayButton({ noteId, media }: PlayButtonProps) {
  const { t } = useTranslation("media");
  const { colors } = useTheme();
  const styles = useStyles();
  const services = useServices();
  const { autoDownload, Pressable } = use(MediaHostContext);
  const file = useMediaFile(media, autoDownload);
  const { isPlaying, isPending } = useNotePlayback(noteId);

  function startPlaying(): void {
    if (file.uri) {
      void playNote(services.voiceAudio, noteId, file.uri);
    } else {
      void downloadAndPlayNote(services, noteId, media);
    }
  }

  const transferAction = useTransferAction(media, {
    ...file,
    startDownload: startPlaying,
  });
  const playbackAction: MediaAction = isPlaying
    ? { icon: PauseIcon, label: t("playback.pause"), onPress: pauseNote }
    : { icon: PlayIcon, label: t("playback.play"), onPress: startPlaying };
  // If an automatic download turned Play into Cancel, a press meant for Play could abort it.
  const isAutoDownloading = file.status === "downloading" && !isPending;
  const showsTransfer = transferAction !== null && !isAutoDownloading;
  const { icon, label, onPress } = showsTransfer
    ? transferAction
    : playbackAction;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!transferAction && file.status === "absent"}
      hitSlop={2}
      onPress={onPress}
      style={styles.button}
    >
      {transferAction?.progress !== undefined && (
        <ProgressRing
          progress={transferAction.progress}
          size={PLAY_BUTTON_SIZE}
          color={colors.accent.onFill}
        />
      )}
      <Icon
        icon={icon}
        size={isAutoDownloading ? 16 : 20}
        tone="onAccent"
        weight={showsTransfer ? "bold" : "fill"}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent.fill,
  },
}));
