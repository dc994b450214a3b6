import { emitEvent } from "../api/socket";
import type { Schemas } from "../api/types";
import {
  getPendingReceipt,
  mergeMemberReceipt,
} from "../conversations/data/conversationRecord";
import { getRecord } from "../conversations/data/conversationStore";
import { handleConversationError } from "./changes";
import { updateConversation } from "./conversationUpdates";
import type { SyncContext } from "./syncContext";

export function applyReceipt(
  context: SyncContext,
  receipt: Schemas["ReceiptResponse"],
): Promise<void> {
  return updateConversation(context, receipt.conversationId, (record) =>
    mergeMemberReceipt(record, receipt, context.userId),
  );
}

export async function sendReceipt(
  context: SyncContext,
  conversationId: string,
): Promise<void> {
  const record = getRecord(conversationId);
  const pendingReceipt = record && getPendingReceipt(record);
  if (!pendingReceipt) {
    return;
  }
  try {
    const { event, sequence } = pendingReceipt;
    const receipt = await emitEvent(event, { conversationId, sequence });
    await applyReceipt(context, receipt);
  } catch (error) {
    await handleConversationError(context, conversationId, error);
  }
}
