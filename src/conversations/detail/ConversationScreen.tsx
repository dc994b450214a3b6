import { router } from "expo-router";
import { ChatTeardropSlashIcon } from "phosphor-react-native/src/icons/ChatTeardropSlash";
import { useTranslation } from "react-i18next";

import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { ComposerCard } from "../../messages/composer/ComposerCard";
import { TimelineSkeleton } from "../../messages/timeline/TimelineSkeleton";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { EmptyState } from "../../ui/states/EmptyState";
import { ErrorState } from "../../ui/states/ErrorState";
import { refreshConversations } from "../data/actions";
import { useConversation } from "../data/useConversation";
import { ConversationContent } from "./ConversationContent";

interface ConversationScreenProps {
  conversationId: string;
  /** The message to open at, instead of the first unread one. */
  initialSequence?: number;
}

export function ConversationScreen({
  conversationId,
  initialSequence,
}: ConversationScreenProps) {
  const { t } = useTranslation("conversations");
  const { conversation, loadState } = useConversation(conversationId);

  if (conversation) {
    return (
      <ConversationContent
        conversation={conversation}
        initialSequence={initialSequence}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t("detail.title")} />}>
      <ConnectionBanner />
      {loadState === "loading" && (
        <>
          <TimelineSkeleton />
          <ComposerCard />
        </>
      )}
      {loadState === "error" && (
        <ErrorState
          message={t("detail.error")}
          onRetry={refreshConversations}
        />
      )}
      {loadState === "ready" && (
        <EmptyState
          icon={ChatTeardropSlashIcon}
          title={t("detail.notFoundTitle")}
          message={t("detail.notFoundMessage")}
          action={{
            label: t("detail.goToChats"),
            onPress: () => router.dismissTo("/"),
          }}
        />
      )}
    </Screen>
  );
}
