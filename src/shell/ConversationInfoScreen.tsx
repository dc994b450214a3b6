import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";

import { ConnectionBanner } from "../connection/ConnectionBanner";
import { useConversation } from "../conversations/data/useConversation";
import { ConversationInfoSkeleton } from "../conversations/info/ConversationInfoSkeleton";
import { PrivateConversationInfo } from "../conversations/info/PrivateConversationInfo";
import { GroupInfo } from "../groups/GroupInfo";
import { canManageGroup } from "../groups/groupRules";
import { RenameGroupButton } from "../groups/RenameGroupButton";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";

export function ConversationInfoScreen({
  conversationId,
}: {
  conversationId: string;
}) {
  const { t } = useTranslation("groups");
  const { conversation, loadState } = useConversation(conversationId);

  if (loadState === "loading") {
    return (
      <Screen header={<ScreenHeader title={t("info.privateTitle")} />}>
        <ConnectionBanner />
        <ConversationInfoSkeleton />
      </Screen>
    );
  }
  if (!conversation) {
    // The conversation's own screen explains why it cannot be loaded.
    return <Redirect href={`/conversations/${conversationId}`} />;
  }

  const isGroup = conversation.type === "group";
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(isGroup ? "info.groupTitle" : "info.privateTitle")}
          actions={
            canManageGroup(conversation) && (
              <RenameGroupButton group={conversation} />
            )
          }
        />
      }
    >
      <ConnectionBanner />
      {isGroup ? (
        <GroupInfo group={conversation} />
      ) : (
        <PrivateConversationInfo conversation={conversation} />
      )}
    </Screen>
  );
}
