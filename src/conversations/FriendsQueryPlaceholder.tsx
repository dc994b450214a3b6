import type { UseQueryResult } from "@tanstack/react-query";

import { QueryPlaceholder } from "../connection/QueryPlaceholder";
import { ListSkeleton } from "../ui/states/ListSkeleton";

/** Stands in for the rows of a friend picker until `query` has data. */
export function FriendsQueryPlaceholder({ query }: { query: UseQueryResult }) {
  return (
    <QueryPlaceholder
      error={query.error}
      onRetry={query.refetch}
      skeleton={<ListSkeleton rowCount={6} avatarSize={48} />}
    />
  );
}
