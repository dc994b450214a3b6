import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { MessageHistory } from "../../messages/data/useMessages";
import { Timeline } from "../../messages/timeline/Timeline";
import { TimelineSkeleton } from "../../messages/timeline/TimelineSkeleton";
import { ErrorState } from "../../ui/states/ErrorState";
import type { Conversation } from "../data/types";
import { EmptyConversation } from "./EmptyConversation";
import { useMessageAnnouncements } from "./useMessageAnnouncements";
import { useReadMarking } from "./useReadMarking";

interface ConversationHistoryProps {
  conversation: Conversation;
  history: MessageHistory;
}

export function ConversationHistory({
  conversation,
  history,
}: ConversationHistoryProps) {
  const { t } = useTranslation("conversations");
  useMessageAnnouncements(conversation.id);

  if (history.loadState === "loading") {
    return <TimelineSkeleton />;
  }
  if (history.messages.length > 0) {
    return (
      <LoadedHistory
        key={history.windowKey}
        conversation={conversation}
        history={history}
      />
    );
  }
  if (history.loadState === "error" || history.olderLoadState === "error") {
    return (
      <ErrorState message={t("detail.error")} onRetry={history.loadOlderPage} />
    );
  }
  return history.hasOlder ? (
    <TimelineSkeleton />
  ) : (
    <EmptyConversation conversation={conversation} />
  );
}

function LoadedHistory({ conversation, history }: ConversationHistoryProps) {
  const [isLatestVisible, setIsLatestVisible] = useState(false);
  const [visibleSequence, setVisibleSequence] = useState(0);
  const readSequence = isLatestVisible ? Infinity : visibleSequence;
  // A receipt covers every earlier message, including those that are still downloading.
  useReadMarking(conversation, history.isInitialJumpPending ? 0 : readSequence);

  return (
    <Timeline
      history={history}
      unreadCount={conversation.unreadCount}
      onVisibleSequenceChange={setVisibleSequence}
      onLatestVisibilityChange={setIsLatestVisible}
    />
  );
}
