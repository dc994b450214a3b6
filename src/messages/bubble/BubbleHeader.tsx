import { ArrowBendUpRightIcon } from "phosphor-react-native/src/icons/ArrowBendUpRight";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { getDisplayName } from "../../friends/getDisplayName";
import { getAvatarColors } from "../../ui/avatar/avatarColors";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { useTheme } from "../../ui/theme/useTheme";
import { UserText } from "../../ui/UserText";
import { useConversationContext } from "../ConversationContext";
import type { Message } from "../data/types";
import { BubbleContext } from "./BubbleContext";
import { TEXT_PADDING } from "./bubbleLayout";
import { BubblePressable } from "./BubblePressable";
import { Quote } from "./Quote";

interface BubbleHeaderProps {
  message: Message;
  style?: StyleProp<ViewStyle>;
}

/** The sender's name, the forwarding label and the quote. Renders nothing if the message has none. */
export function BubbleHeader({ message, style }: BubbleHeaderProps) {
  const { t } = useTranslation("messages");
  const { scheme } = useTheme();
  const { hasSenderName } = useContext(BubbleContext);
  const { showMessage } = useConversationContext();
  const { sender, isForwarded, replyTo, quote } = message;

  if (!hasSenderName && !isForwarded && !replyTo) {
    return null;
  }
  const senderColor = getAvatarColors(sender.id)[
    scheme === "dark" ? "light" : "base"
  ];
  return (
    <View style={[styles.header, style]}>
      {hasSenderName && (
        <UserText
          text={getDisplayName(sender)}
          variant="label"
          numberOfLines={1}
          style={{ color: senderColor }}
        />
      )}
      {isForwarded && (
        <View style={styles.forwarded}>
          <Icon
            icon={ArrowBendUpRightIcon}
            size={16}
            tone="muted"
            weight="fill"
            isDirectional
          />
          <Text variant="caption" tone="muted">
            {t("forwarded")}
          </Text>
        </View>
      )}
      {replyTo && (
        <BubblePressable
          onPress={quote ? () => showMessage(quote.sequence) : undefined}
          style={styles.quote}
        >
          <Quote source={quote} />
        </BubblePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...TEXT_PADDING, gap: spacing.xxs },
  forwarded: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  quote: { paddingVertical: 3 },
});
