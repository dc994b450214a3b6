import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { requestApi } from "../../api/client";
import { usePagedQuery } from "../../api/usePagedQuery";
import { PagedList } from "../../connection/PagedList";
import { DayLabel } from "../../ui/DayLabel";
import { EmptyState } from "../../ui/states/EmptyState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { CallGroupRow } from "./CallGroupRow";
import { type CallGroup, groupCalls } from "./groupCalls";
import { useSeenCallMarking } from "./useUnseenCalls";

function getGroupId({ calls }: CallGroup): string {
  return calls[0].ownParticipant.id;
}

export function CallHistoryList({ onNewCall }: { onNewCall: () => void }) {
  const { t } = useTranslation("calls");
  const query = usePagedQuery(["account", "calls"], (cursor) =>
    requestApi("get", "/calls", { query: { cursor } }),
  );
  const [expandedId, setExpandedId] = useState<string | null>(null);
  useSeenCallMarking();

  function renderGroup({ item: group }: { item: CallGroup }) {
    const isExpanded = getGroupId(group) === expandedId;
    return (
      <>
        {group.isFirstOfDay && (
          <DayLabel timestamp={group.calls[0].startedAt} />
        )}
        <CallGroupRow
          calls={group.calls}
          isExpanded={isExpanded}
          onPress={() => setExpandedId(isExpanded ? null : getGroupId(group))}
        />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      items={query.data && groupCalls(query.data)}
      keyExtractor={getGroupId}
      renderItem={renderGroup}
      skeleton={<ListSkeleton avatarSize={48} />}
      emptyState={
        <EmptyState
          hasAvatars
          icon={PhoneIcon}
          title={t("history.emptyTitle")}
          message={t("history.emptyMessage")}
          action={{ label: t("history.emptyAction"), onPress: onNewCall }}
        />
      }
    />
  );
}
