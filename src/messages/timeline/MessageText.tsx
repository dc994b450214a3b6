import { StyleSheet, View } from "react-native";

import { getTextDirection, useDirection } from "../../i18n/direction";
import { formatTime } from "../../i18n/formatting";
import type { Direction } from "../../i18n/languages";
import { Text } from "../../ui/Text";
import { TextSpan } from "../../ui/TextSpan";
import { UserText } from "../../ui/UserText";
import type { Message } from "../data/types";
import { MessageMetadata } from "./MessageMetadata";

const DIRECTION_MARKS = { ltr: "\u200e", rtl: "\u200f" };

/** Returns unbreakable text as wide as the metadata. Zeros reserve the gap and the status icon. */
function buildMetadataSpacer(message: Message, direction: Direction): string {
  const time = formatTime(message.createdAt).replace(/\s/g, "\u00a0");
  return ` ${DIRECTION_MARKS[direction]}${"0".repeat(message.isOutgoing ? 4 : 1)}${time}`;
}

/** A message's body, with its time and status at the end of the last line when they fit. */
export function MessageText({ message }: { message: Message }) {
  const layoutDirection = useDirection();
  const body = message.body ?? "";

  // Text of the other direction ends on the opposite side, so only a single line is shared.
  if (getTextDirection(body) !== layoutDirection) {
    return (
      <View style={styles.wrappingRow}>
        <UserText text={body} align="content" style={styles.wrappingBody} />
        <MessageMetadata message={message} />
      </View>
    );
  }
  return (
    <View>
      <UserText text={body} aria-label={body}>
        <TextSpan>{body}</TextSpan>
        <Text aria-hidden variant="caption" style={styles.spacer}>
          {buildMetadataSpacer(message, layoutDirection)}
        </Text>
      </UserText>
      <View style={styles.inlineMetadata}>
        <MessageMetadata message={message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: 10,
  },
  wrappingBody: { flexGrow: 1, flexShrink: 1, maxWidth: "100%" },
  spacer: { opacity: 0, lineHeight: undefined },
  inlineMetadata: { position: "absolute", end: 0, bottom: 0 },
});
