import { getContentSource, getThumbnailSource } from "./downloads/fileSources";
import { useFile } from "./downloads/useFile";
import { MediaImage } from "./MediaImage";
import { isServerMedia, type Media } from "./types";
import { useVideoThumbnail } from "./useVideoThumbnail";

interface MediaThumbnailProps {
  media: Media;
  shouldDownload: boolean;
}

/** Fills its parent with the server's thumbnail, or for unsent media with a picture from its own file. */
export function MediaThumbnail({ media, shouldDownload }: MediaThumbnailProps) {
  const { uri } = useFile(
    isServerMedia(media)
      ? getThumbnailSource(media.mediaKey)
      : getContentSource(media),
    shouldDownload,
  );
  const isUnsentVideo = media.kind === "video" && !isServerMedia(media);
  const frameUri = useVideoThumbnail(isUnsentVideo ? uri : null);

  return <MediaImage media={media} uri={isUnsentVideo ? frameUri : uri} />;
}
