import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCurrentUser } from "../../auth/sessionStore";
import { formatCount } from "../../i18n/formatting";
import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { useConversationContext } from "../ConversationContext";
import type { Message } from "../data/types";
import { toggleReaction } from "./toggleReaction";

const HIT_SLOP = { top: 7, bottom: 7 };

export function ReactionList({ message }: { message: Message }) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { id: userId } = useCurrentUser();
  const { interactionStore, isReadOnly } = useConversationContext();

  return (
    <View style={[styles.list, message.isOutgoing && styles.outgoingList]}>
      {message.reactions.map(({ emoji, userIds }) => {
        const isSelected = userIds.includes(userId);
        return (
          <ScalePressable
            key={emoji}
            aria-label={t("reactions.label", {
              emoji,
              userCount: userIds.length,
            })}
            aria-selected={isSelected}
            disabled={isReadOnly}
            hitSlop={HIT_SLOP}
            onPress={() => toggleReaction(message, userId, emoji)}
            onLongPress={() =>
              interactionStore.setState({
                overlayType: "reactions",
                selectedMessageId: message.id,
              })
            }
            style={[styles.reaction, isSelected && styles.selected]}
          >
            <Text variant="secondary">{emoji}</Text>
            <Text variant="label" tone={isSelected ? "accent" : "default"}>
              {formatCount(userIds.length)}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "80%",
    marginTop: -7,
    paddingHorizontal: spacing.sm,
  },
  outgoingList: { justifyContent: "flex-end" },
  reaction: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 30,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.outgoingBubble },
}));
