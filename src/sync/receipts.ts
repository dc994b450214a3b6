import { queryClient } from "../api/queryClient";
import { emitEvent } from "../api/socket";
import type { Schemas } from "../api/types";
import { getPendingReceipt } from "../conversations/data/conversationRecord";
import { getRecord } from "../conversations/data/conversationStore";
import { mergeReceipts } from "../conversations/data/recordMerging";
import { createMembersQuery } from "../conversations/data/useMembers";
import { handleConversationError } from "./changes";
import { updateConversation } from "./conversationUpdates";
import type { SyncContext } from "./syncContext";

type Receipt = Schemas["ReceiptResponse"];

export async function applyReceipt(
  context: SyncContext,
  receipt: Receipt,
): Promise<void> {
  const { conversationId } = receipt;
  if (receipt.userId === context.user.id) {
    await updateConversation(context, conversationId, (record) =>
      mergeReceipts(record, receipt),
    );
  } else if (getRecord(conversationId)?.snapshot.type === "private") {
    await updateConversation(context, conversationId, (record) =>
      mergeReceipts(record, {
        deliveredToAllSequence: receipt.lastDeliveredSequence,
        readByAllSequence: receipt.lastReadSequence,
      }),
    );
  } else {
    await applyGroupReceipt(context, receipt);
  }
}

/** Derives the group's minimum from the cached members, so that a receipt needs no request. */
async function applyGroupReceipt(
  context: SyncContext,
  receipt: Receipt,
): Promise<void> {
  const { conversationId } = receipt;
  // Above this sequence, the group may have members that the cache lacks.
  const maxSequence = getRecord(conversationId)?.newestSequence ?? 0;
  const membersQuery = createMembersQuery(conversationId);
  await queryClient.fetchQuery({ ...membersQuery, staleTime: Infinity });
  const members = queryClient.setQueryData(
    membersQuery.queryKey,
    (cachedMembers) =>
      cachedMembers?.map((member) => mergeMemberReceipt(member, receipt)),
  );
  const peers = members?.filter(({ user }) => user.id !== context.user.id);
  if (!peers?.length) {
    return;
  }
  await updateConversation(context, conversationId, (record) =>
    mergeReceipts(record, {
      deliveredToAllSequence: Math.min(
        maxSequence,
        ...peers.map((peer) => peer.lastDeliveredSequence),
      ),
      readByAllSequence: Math.min(
        maxSequence,
        ...peers.map((peer) => peer.lastReadSequence),
      ),
    }),
  );
}

function mergeMemberReceipt(
  member: Schemas["MemberResponse"],
  receipt: Receipt,
): Schemas["MemberResponse"] {
  if (member.user.id !== receipt.userId) {
    return member;
  }
  return {
    ...member,
    lastDeliveredSequence: Math.max(
      member.lastDeliveredSequence,
      receipt.lastDeliveredSequence,
    ),
    lastReadSequence: Math.max(
      member.lastReadSequence,
      receipt.lastReadSequence,
    ),
  };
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
