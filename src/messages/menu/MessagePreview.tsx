import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useDirection } from "../../i18n/direction";
import { BubbleContext } from "../bubble/BubbleContext";
import { MessageContent } from "../bubble/MessageContent";
import { useConversationContext } from "../ConversationContext";
import type { Message } from "../data/types";
import { MessageLayout } from "../timeline/MessageLayout";

/** Smaller text would be illegible, so a taller message is cropped. */
const MIN_SCALE = 0.5;

/** A copy of `message`, scaled down when it is taller than its parent. */
export function MessagePreview({ message }: { message: Message }) {
  const { isGroup } = useConversationContext();
  const isRightAligned = message.isOutgoing === (useDirection() === "ltr");
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const scale =
    contentHeight > availableHeight
      ? Math.max(MIN_SCALE, availableHeight / contentHeight)
      : 1;

  // Unlike a view, a scroll view measures its content without a height limit.
  return (
    <ScrollView
      scrollEnabled={false}
      showsVerticalScrollIndicator={false}
      onLayout={({ nativeEvent }) =>
        setAvailableHeight(nativeEvent.layout.height)
      }
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={styles.viewport}
    >
      <View
        testID="message-preview"
        style={{
          transform: [{ scale }],
          transformOrigin: isRightAligned ? "right top" : "left top",
        }}
      >
        <BubbleContext
          value={{
            hasSenderName: isGroup && !message.isOutgoing,
            isLastInGroup: true,
          }}
        >
          <MessageLayout message={message} isLastInGroup>
            <MessageContent message={message} />
          </MessageLayout>
        </BubbleContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, pointerEvents: "none" },
});
