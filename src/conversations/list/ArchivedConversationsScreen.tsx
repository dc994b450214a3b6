import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { useTranslation } from "react-i18next";

import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { EmptyState } from "../../ui/states/EmptyState";
import { useConversations } from "../data/useConversations";
import { ConversationRows } from "./ConversationRows";
import { ListLoadState } from "./ListLoadState";

export function ArchivedConversationsScreen() {
  const { t } = useTranslation("chats");
  return (
    <Screen
      hasCustomBottomInset
      header={<ScreenHeader title={t("archive.title")} />}
    >
      <ArchivedConversationList />
    </Screen>
  );
}

function ArchivedConversationList() {
  const { t } = useTranslation("chats");
  const { conversations, loadState } = useConversations();
  const archivedConversations = conversations.filter(
    ({ archived }) => archived,
  );

  if (loadState !== "ready") {
    return <ListLoadState loadState={loadState} />;
  }
  if (archivedConversations.length === 0) {
    return (
      <EmptyState
        icon={ArchiveIcon}
        title={t("archive.emptyTitle")}
        message={t("archive.emptyMessage")}
      />
    );
  }
  return <ConversationRows items={archivedConversations} />;
}
