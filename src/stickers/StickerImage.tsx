import { Image } from "expo-image";
import { StickerIcon } from "phosphor-react-native/src/icons/Sticker";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useFile } from "../media/downloads/useFile";
import { Icon } from "../ui/Icon";

interface StickerImageProps {
  mediaKey: string;
  /** Sets the width of the square. */
  style?: StyleProp<ViewStyle>;
}

/** Stickers are small and come only from the operator, so they ignore the auto-download policy. */
export function StickerImage({ mediaKey, style }: StickerImageProps) {
  const isMotionReduced = useReducedMotion();
  const { uri, status } = useFile(
    { type: "content", key: mediaKey, fileName: "sticker.webp" },
    true,
  );
  return (
    <View aria-hidden style={[styles.square, style]}>
      {(status === "downloading" || status === "failed") && (
        <Icon icon={StickerIcon} tone="muted" />
      )}
      {uri && (
        <Image
          source={uri}
          recyclingKey={mediaKey}
          cachePolicy="memory"
          contentFit="contain"
          autoplay={!isMotionReduced}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center", aspectRatio: 1 },
});
