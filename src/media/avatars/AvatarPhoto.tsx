import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import { getThumbnailSource, parseMediaKey } from "../downloads/fileSources";
import { useFile } from "../downloads/useFile";

/** The value of `AvatarPhotoContext`. Thumbnails are small, so the download policy does not apply. */
export function AvatarPhoto({ url }: { url: string }) {
  const { uri } = useFile(getThumbnailSource(parseMediaKey(url)), true);
  return uri ? (
    <Image
      source={uri}
      recyclingKey={url}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
