import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { use } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { clamp } from "react-native-reanimated";

import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { getAspectRatio } from "./getAspectRatio";
import { MediaBadge } from "./MediaBadge";
import { MediaHostContext } from "./MediaHostContext";
import { MediaImage } from "./MediaImage";
import { MediaOverlayButton } from "./MediaOverlayButton";
import { MediaThumbnail } from "./MediaThumbnail";
import type { Media } from "./types";
import { useMediaFile } from "./useMediaFile";
import { useTransferAction } from "./useTransferAction";

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

interface MediaPreviewProps {
  media: Media;
  /** Sets the width and corner radius. The height follows from the media's proportions. */
  style?: StyleProp<ViewStyle>;
}

/** A photo, animation or video, which has its final size before it loads. */
export function MediaPreview({ media, style }: MediaPreviewProps) {
  const { t } = useTranslation("media");
  const styles = useStyles();
  const { autoDownload, openViewer, Pressable } = use(MediaHostContext);
  const file = useMediaFile(media, autoDownload);
  const transferAction = useTransferAction(media, file);
  const aspectRatio = clamp(
    getAspectRatio(media),
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO,
  );
  const isVideo = media.kind === "video";

  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
      <Pressable
        role="button"
        aria-label={t("open", { name: t(`kinds.${media.kind}`) })}
        onPress={() => openViewer(media)}
        style={StyleSheet.absoluteFill}
      >
        {!isVideo && <MediaImage media={media} uri={file.uri} />}
        {isVideo && (
          <MediaThumbnail
            media={media}
            shouldDownload={
              file.status === "downloading" || file.status === "ready"
            }
          />
        )}
      </Pressable>
      <MediaBadge media={media} hasSize={transferAction !== null} />
      {transferAction && <MediaOverlayButton {...transferAction} />}
      {!transferAction && isVideo && file.uri !== null && (
        <MediaOverlayButton
          icon={PlayIcon}
          weight="fill"
          label={t("playVideo")}
          onPress={() => openViewer(media)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.raised,
  },
}));
