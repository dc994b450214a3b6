import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { ComposerNotice } from "../../messages/composer/ComposerNotice";
import { MessageComposer } from "../../messages/composer/MessageComposer";
import { ConversationContext } from "../../messages/ConversationContext";
import { useMessages } from "../../messages/data/useMessages";
import { MessageOverlays } from "../../messages/menu/MessageOverlays";
import { Screen } from "../../ui/Screen";
import { useConversationPlayback } from "../../voiceNotes/playback/useConversationPlayback";
import type { Conversation } from "../data/types";
import { ConversationHeader } from "./ConversationHeader";
import { ConversationHistory } from "./ConversationHistory";
import { RelationshipBar } from "./RelationshipBar";
import { useConversationContextValue } from "./useConversationContextValue";

interface ConversationContentProps {
  conversation: Conversation;
  initialSequence?: number;
}

export function ConversationContent({
  conversation,
  initialSequence,
}: ConversationContentProps) {
  const { t } = useTranslation("conversations");
  const history = useMessages(conversation.id, initialSequence);
  useConversationPlayback(history.messages);
  const contextValue = useConversationContextValue(
    conversation,
    history,
    initialSequence,
  );
  const { isReadOnly, isPeerBlocked } = contextValue;
  const isMenuOpen = useStore(
    contextValue.interactionStore,
    ({ overlayType, selectedMessageId }) =>
      overlayType === "menu" &&
      history.messages.some(({ id }) => id === selectedMessageId),
  );

  return (
    <ConversationContext value={contextValue}>
      <View aria-hidden={isMenuOpen} style={styles.fill}>
        <Screen
          hasCustomBottomInset
          header={<ConversationHeader conversation={conversation} />}
        >
          <ConnectionBanner />
          {conversation.peer && <RelationshipBar peer={conversation.peer} />}
          <View style={styles.fill}>
            <ConversationHistory
              conversation={conversation}
              history={history}
            />
          </View>
          {isReadOnly || isPeerBlocked ? (
            <ComposerNotice
              message={t(isReadOnly ? "detail.readOnly" : "detail.blocked")}
            />
          ) : (
            <MessageComposer />
          )}
        </Screen>
      </View>
      <MessageOverlays
        messages={history.messages}
        memberCount={conversation.memberCount}
      />
    </ConversationContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
