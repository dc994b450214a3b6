import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FramelessMessage } from "../messages/bubble/FramelessMessage";
import type { Message } from "../messages/data/types";
import { StickerImage } from "./StickerImage";

export function StickerMessage({ message }: { message: Message }) {
  const { t } = useTranslation("media");
  return (
    <FramelessMessage message={message}>
      <View role="img" aria-label={t("kinds.sticker")}>
        {message.mediaKey && (
          <StickerImage mediaKey={message.mediaKey} style={styles.sticker} />
        )}
      </View>
    </FramelessMessage>
  );
}

const styles = StyleSheet.create({
  sticker: { width: 132 },
});
