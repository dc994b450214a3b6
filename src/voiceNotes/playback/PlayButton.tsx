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
import { pauseNote, playNote } from "./playback";
import { useNotePlayback } from "./useNotePlayback";

export const PLAY_BUTTON_SIZE = 40;

interface PlayButtonProps {
  noteId: string;
  media: Media;
}

/** Plays and pauses a voice note. Until its file is transferred, it controls the transfer. */
export function PlayButton({ noteId, media }: PlayButtonProps) {
  const { t } = useTranslation("media");
  const { colors } = useTheme();
  const styles = useStyles();
  const { voiceAudio } = useServices();
  const { autoDownload, Pressable } = use(MediaHostContext);
  const file = useMediaFile(media, autoDownload);
  const transferAction = useTransferAction(media, file);
  const { isPlaying } = useNotePlayback(noteId);

  function startPlaying(): void {
    if (file.uri) {
      void playNote(voiceAudio, noteId, file.uri);
    }
  }

  const playbackAction: MediaAction = isPlaying
    ? { icon: PauseIcon, label: t("playback.pause"), onPress: pauseNote }
    : { icon: PlayIcon, label: t("playback.play"), onPress: startPlaying };
  const { icon, label, progress, onPress } = transferAction ?? playbackAction;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!transferAction && !file.uri}
      hitSlop={2}
      onPress={onPress}
      style={styles.button}
    >
      {progress !== undefined && (
        <ProgressRing
          progress={progress}
          size={PLAY_BUTTON_SIZE}
          color={colors.accent.onFill}
        />
      )}
      <Icon
        icon={icon}
        size={20}
        tone="onAccent"
        weight={transferAction ? "bold" : "fill"}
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
