import { useConversations } from "../data/useConversations";
import { ArchiveLink } from "./ArchiveLink";
import { ConversationRows } from "./ConversationRows";
import { EmptyConversationList } from "./EmptyConversationList";
import { ListLoadState } from "./ListLoadState";
import { type ExtraRow, mergeListRows } from "./mergeListRows";

export function ConversationList({
  extraRows = [],
}: {
  extraRows?: ExtraRow[];
}) {
  const { conversations, loadState } = useConversations();

  if (loadState !== "ready") {
    return <ListLoadState loadState={loadState} />;
  }
  if (conversations.length === 0 && extraRows.length === 0) {
    return <EmptyConversationList />;
  }
  return (
    <ConversationRows
      items={mergeListRows(
        conversations.filter(({ archived }) => !archived),
        extraRows,
      )}
      header={
        <ArchiveLink
          conversations={conversations.filter(({ archived }) => archived)}
        />
      }
    />
  );
}
