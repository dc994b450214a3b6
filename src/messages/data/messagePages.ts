import type { Transaction } from "../../database/Database";
import { MESSAGE_PAGE_SIZE } from "../../sync/history";
import { selectMessages } from "./messageTable";
import type { ServerMessage } from "./types";

export const LATEST_SEQUENCE = Number.MAX_SAFE_INTEGER;

// Each page selects one extra row, which marks the window's bound.
export async function selectOlderPage(
  transaction: Transaction,
  conversationId: string,
  maxSequence: number,
): Promise<{ messages: ServerMessage[]; minSequence: number }> {
  const rows = await selectMessages(transaction, {
    conversationId,
    maxSequence,
    order: "DESC",
    limit: MESSAGE_PAGE_SIZE + 1,
  });
  const extraRow = rows[MESSAGE_PAGE_SIZE];
  return {
    messages: rows.slice(0, MESSAGE_PAGE_SIZE),
    minSequence: extraRow ? extraRow.sequence + 1 : 0,
  };
}

export async function selectNewerPage(
  transaction: Transaction,
  conversationId: string,
  minSequence: number,
): Promise<{ messages: ServerMessage[]; maxSequence: number }> {
  const rows = await selectMessages(transaction, {
    conversationId,
    minSequence,
    order: "ASC",
    limit: MESSAGE_PAGE_SIZE + 1,
  });
  const extraRow = rows[MESSAGE_PAGE_SIZE];
  return {
    messages: rows.slice(0, MESSAGE_PAGE_SIZE),
    maxSequence: extraRow ? extraRow.sequence - 1 : LATEST_SEQUENCE,
  };
}
