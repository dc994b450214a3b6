import { shallow } from "zustand/shallow";

import { requestApi } from "../api/client";
import {
  type ConversationRecord,
  hasPendingDeletion,
} from "../conversations/data/conversationRecord";
import { getRecord } from "../conversations/data/conversationStore";
import { mergeSnapshot } from "../conversations/data/recordMerging";
import type { ConversationSettings } from "../conversations/data/types";
import { handleConversationError } from "./changes";
import { updateConversation } from "./conversationUpdates";
import type { SyncContext } from "./syncContext";

/** Sends the pin, mute, archive and delete actions that the user has made on this device. */
export async function sendPendingSettings(
  context: SyncContext,
  conversationId: string,
): Promise<void> {
  const record = getRecord(conversationId);
  try {
    if (record && hasPendingDeletion(record)) {
      await sendDeletion(context, record);
    } else if (record?.pendingSettings) {
      await sendSettings(context, conversationId, record.pendingSettings);
    }
  } catch (error) {
    await handleConversationError(context, conversationId, error);
  }
}

async function sendDeletion(
  context: SyncContext,
  { id, firstVisibleSequence }: ConversationRecord,
): Promise<void> {
  const snapshot = await requestApi(
    "delete",
    "/conversations/{conversation_id}",
    {
      path: { conversation_id: id },
      query: { throughSequence: firstVisibleSequence - 1 },
    },
  );
  await updateConversation(context, id, (record) =>
    mergeSnapshot(record, snapshot),
  );
}

async function sendSettings(
  context: SyncContext,
  conversationId: string,
  settings: Partial<ConversationSettings>,
): Promise<void> {
  const { pinnedAt, muted, archived } = settings;
  const pinned = pinnedAt === undefined ? undefined : pinnedAt !== null;
  const snapshot = await requestApi(
    "patch",
    "/conversations/{conversation_id}/settings",
    {
      path: { conversation_id: conversationId },
      body: { pinned, muted, archived },
    },
  );
  await updateConversation(context, conversationId, (record) => ({
    ...mergeSnapshot(record, snapshot),
    // The user may have made another change during the request.
    pendingSettings: shallow(record.pendingSettings, settings)
      ? null
      : record.pendingSettings,
  }));
}
