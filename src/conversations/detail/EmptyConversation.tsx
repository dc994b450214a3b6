import { HandWavingIcon } from "phosphor-react-native/src/icons/HandWaving";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useConversationContext } from "../../messages/ConversationContext";
import { Button } from "../../ui/Button";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import { ConversationAvatar } from "../ConversationAvatar";
import type { Conversation } from "../data/types";
import { getConversationTitle } from "../getConversationTitle";

const GREETING_BODY = "👋";

/** Aligned to the top, where the keyboard does not cover it. */
export function EmptyConversation({
  conversation,
}: {
  conversation: Conversation;
}) {
  const { t } = useTranslation("conversations");
  const { isReadOnly, isPeerBlocked, sendContent } = useConversationContext();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ConversationAvatar conversation={conversation} size={88} />
      <View style={styles.text}>
        <UserText
          text={getConversationTitle(conversation)}
          variant="heading"
          align="center"
        />
        <Text tone="muted" align="center">
          {t("detail.empty")}
        </Text>
      </View>
      {!isReadOnly && !isPeerBlocked && (
        <Button
          label={t("detail.sayHello")}
          icon={HandWavingIcon}
          variant="soft"
          size="medium"
          onPress={() => sendContent({ kind: "text", body: GREETING_BODY })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    gap: spacing.xl,
    padding: spacing.xxxl,
    paddingTop: "28%",
  },
  text: { gap: spacing.sm },
});
