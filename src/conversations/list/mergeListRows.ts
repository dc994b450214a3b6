import type { ReactElement } from "react";

import type { Conversation } from "../data/types";

/** A row of another feature that the Chats list shows among the conversations. */
export interface ExtraRow {
  key: string;
  lastActivityAt: string;
  element: ReactElement;
}

export type ListItem = Conversation | ExtraRow;

/** Pinned conversations stay first, and the rest are in order of activity. */
export function mergeListRows(
  conversations: Conversation[],
  extraRows: ExtraRow[],
): ListItem[] {
  if (extraRows.length === 0) {
    return conversations;
  }
  const unpinnedItems = [
    ...conversations.filter(({ pinnedAt }) => !pinnedAt),
    ...extraRows,
  ].sort(
    (first, second) =>
      Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt),
  );
  return [
    ...conversations.filter(({ pinnedAt }) => pinnedAt),
    ...unpinnedItems,
  ];
}
