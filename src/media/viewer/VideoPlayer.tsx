import {
  useVideoPlayer,
  type VideoPlayer as NativePlayer,
  VideoView,
} from "expo-video";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { selectHasCall, useCallStore } from "../../calls/callStore";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { spacing } from "../../ui/theme/tokens";

interface VideoPlayerProps {
  uri: string;
  /** Passes the player to the caller's controls. It must be stable. */
  onPlayerChange: (player: NativePlayer | null) => void;
}

/** Fills its parent and starts playing, except during a call, whose audio session it would replace. */
export function VideoPlayer(props: VideoPlayerProps) {
  const { t } = useTranslation("media");
  const styles = useStyles();
  const hasCall = useCallStore(selectHasCall);

  if (!hasCall) {
    return <VideoPlayback {...props} />;
  }
  return (
    <View style={[styles.fill, styles.notice]}>
      <Text variant="secondaryStrong" tone="onMedia" align="center">
        {t("playbackDuringCall")}
      </Text>
    </View>
  );
}

function VideoPlayback({ uri, onPlayerChange }: VideoPlayerProps) {
  const styles = useStyles();
  const player = useVideoPlayer(uri);

  useEffect(() => player.play(), [player]);
  useEffect(() => {
    onPlayerChange(player);
    return () => onPlayerChange(null);
  }, [player, onPlayerChange]);

  // A SurfaceView ignores transforms on Android.
  return (
    <VideoView
      player={player}
      nativeControls={false}
      surfaceType="textureView"
      playsInline
      style={styles.fill}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: {
    position: "absolute",
    width: "100%",
    height: "100%",
    backgroundColor: colors.scrim,
  },
  notice: { justifyContent: "center", padding: spacing.lg },
}));
