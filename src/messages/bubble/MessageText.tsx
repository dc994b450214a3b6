import { useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getTextDirection, useDirection } from "../../i18n/direction";
import type { Direction } from "../../i18n/languages";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import type { Message } from "../data/types";
import { getCollapsedLength } from "../text/getCollapsedLength";
import { LinkedText } from "../text/LinkedText";
import { useLinkActions } from "../text/useLinkActions";
import { BubbleContext } from "./BubbleContext";
import { TEXT_PADDING } from "./bubbleLayout";
import { BubblePressable } from "./BubblePressable";
import {
  formatMessageTime,
  hasStatusIcon,
  MessageMetadata,
} from "./MessageMetadata";

const DIRECTION_MARKS = { ltr: "\u200e", rtl: "\u200f" };

/** Returns unbreakable text as wide as the metadata. Zeros reserve the gap and the status icon. */
function buildMetadataSpacer(message: Message, direction: Direction): string {
  const time = formatMessageTime(message).replace(/\s/g, "\u00a0");
  return ` ${DIRECTION_MARKS[direction]}${"0".repeat(hasStatusIcon(message) ? 4 : 1)}${time}`;
}

/** A message's body, with its time and status at the end of the last line when they fit. */
export function MessageText({ message }: { message: Message }) {
  const { t } = useTranslation("messages");
  const { openMenu } = useContext(BubbleContext);
  const layoutDirection = useDirection();
  // An id instead of a flag, because the list reuses this component for other messages.
  const [expandedMessageId, setExpandedMessageId] = useState<string>();

  const text = message.deletedForAll ? t("deleted") : (message.body ?? "");
  const linkActions = useLinkActions(text);
  const visibleLength =
    expandedMessageId === message.id ? text.length : getCollapsedLength(text);
  const textProps = {
    text,
    visibleLength,
    tone: message.deletedForAll ? "muted" : "default",
    onLinkLongPress: openMenu,
  } as const;

  if (visibleLength < text.length) {
    return (
      <BubblePressable
        innerActions={linkActions}
        onPress={() => setExpandedMessageId(message.id)}
        style={TEXT_PADDING}
      >
        <LinkedText {...textProps} />
        <View style={styles.collapsedFooter}>
          <Text variant="secondaryStrong" tone="accent">
            {t("readMore")}
          </Text>
          <MessageMetadata message={message} />
        </View>
      </BubblePressable>
    );
  }
  // Text of the other direction ends on the opposite side, so only a single line is shared.
  if (getTextDirection(text) !== layoutDirection) {
    return (
      <BubblePressable innerActions={linkActions} style={styles.wrappingRow}>
        <LinkedText {...textProps} style={styles.wrappingBody} />
        <MessageMetadata message={message} />
      </BubblePressable>
    );
  }
  return (
    <BubblePressable innerActions={linkActions} style={TEXT_PADDING}>
      <LinkedText {...textProps} aria-label={text}>
        <Text aria-hidden variant="caption" style={styles.spacer}>
          {buildMetadataSpacer(message, layoutDirection)}
        </Text>
      </LinkedText>
      <View style={styles.inlineMetadata}>
        <MessageMetadata message={message} />
      </View>
    </BubblePressable>
  );
}

const styles = StyleSheet.create({
  collapsedFooter: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: spacing.md,
    paddingTop: spacing.xs,
  },
  wrappingRow: {
    ...TEXT_PADDING,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: 10,
  },
  wrappingBody: { flexGrow: 1, flexShrink: 1, maxWidth: "100%" },
  spacer: { opacity: 0, lineHeight: undefined },
  inlineMetadata: {
    position: "absolute",
    end: TEXT_PADDING.paddingHorizontal,
    bottom: TEXT_PADDING.paddingVertical,
  },
});
