import { useFocusEffect } from "expo-router";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { useCallback, useId } from "react";
import { useTranslation } from "react-i18next";

import { MediaOverlayButton } from "./MediaOverlayButton";
import { startPlayback, stopPlayback, useIsPlaying } from "./playbackStore";
import { VideoPlayer } from "./VideoPlayer";

/** A play button that becomes a player, so that a list holds at most one decoder. */
export function InlineVideo({ uri }: { uri: string }) {
  const { t } = useTranslation("media");
  const playerId = useId();

  return useIsPlaying(playerId) ? (
    <FocusedVideoPlayer playerId={playerId} uri={uri} />
  ) : (
    <MediaOverlayButton
      icon={PlayIcon}
      weight="fill"
      label={t("playVideo")}
      onPress={() => startPlayback(playerId)}
    />
  );
}

/** Stops when its screen is covered or its row leaves the list. */
function FocusedVideoPlayer({
  playerId,
  uri,
}: {
  playerId: string;
  uri: string;
}) {
  useFocusEffect(useCallback(() => () => stopPlayback(playerId), [playerId]));
  return <VideoPlayer uri={uri} />;
}
