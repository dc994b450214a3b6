import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ComposerNotice } from "../../messages/composer/ComposerNotice";
import { MessageComposer } from "../../messages/composer/MessageComposer";
import { useMessages } from "../../messages/data/useMessages";
import { Timeline } from "../../messages/timeline/Timeline";
import { TimelineSkeleton } from "../../messages/timeline/TimelineSkeleton";
import { ErrorState } from "../../ui/states/ErrorState";
import type { Conversation } from "../data/types";
import { EmptyConversation } from "./EmptyConversation";
import { useReadMarking } from "./useReadMarking";

export function ConversationContent({
  conversation,
}: {
  conversation: Conversation;
}) {
  const { t } = useTranslation("conversations");
  const { messages, loadState, hasOlder, olderLoadState, loadOlder } =
    useMessages(conversation.id);
  const [isAtEnd, setIsAtEnd] = useState(true);
  useReadMarking(conversation, messages.length > 0 && isAtEnd);

  function renderMessages() {
    if (messages.length > 0) {
      return (
        <Timeline
          messages={messages}
          unreadCount={conversation.unreadCount}
          hasOlder={hasOlder}
          hasOlderError={olderLoadState === "error"}
          onLoadOlder={loadOlder}
          isAtEnd={isAtEnd}
          onAtEndChange={setIsAtEnd}
        />
      );
    }
    if (loadState === "error") {
      return <ErrorState message={t("detail.error")} onRetry={loadOlder} />;
    }
    return loadState === "loading" ? (
      <TimelineSkeleton />
    ) : (
      <EmptyConversation conversation={conversation} />
    );
  }

  return (
    <>
      <View style={styles.messages}>{renderMessages()}</View>
      {conversation.isReadOnly ? (
        <ComposerNotice message={t("detail.readOnly")} />
      ) : (
        <MessageComposer conversationId={conversation.id} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1 },
});
