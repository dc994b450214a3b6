import { replaceEqualDeep } from "@tanstack/react-query";

import { requestApi } from "../api/client";
import type { Schemas } from "../api/types";
import {
  getRecord,
  publishRecords,
  useConversationStore,
} from "../conversations/data/conversationStore";
import {
  selectRecords,
  selectTopRecords,
} from "../conversations/data/conversationTable";
import { restoreDrafts } from "../conversations/data/drafts";
import { fetchPresence } from "../conversations/data/presence";
import { restoreProfiles } from "../conversations/data/profiles";
import { mergeState } from "../conversations/data/recordMerging";
import { saveValue, selectValue } from "../database/keyValueTable";
import { restoreOutbox } from "../messages/data/outbox";
import { applyAccountRevision } from "./accountRevision";
import {
  addConversations,
  markReadOnly,
  updateConversation,
} from "./conversationUpdates";
import { logUnexpectedError } from "./logUnexpectedError";
import { schedulePendingTasks } from "./schedulePendingTasks";
import type { SyncContext } from "./syncContext";

/** The server's limit for the `ids` parameter of `GET /conversations`. */
const MAX_IDS_PER_REQUEST = 100;
/** Distinguishes an account without conversations from one that has not been fetched yet. */
const HAS_SYNCHRONIZED_KEY = "hasSynchronized";

/** Compares every conversation with the server, and schedules whatever either side lacks. */
export async function syncAccount(context: SyncContext): Promise<void> {
  try {
    if (!isListReady()) {
      await restoreStores(context);
    }
    await reconcileAccount(context);
    if (!isListReady()) {
      await markSynchronized(context);
    }
  } catch (error) {
    if (!context.signal.aborted && !isListReady()) {
      useConversationStore.setState({ loadState: "error" });
    }
    throw error;
  }
}

function isListReady(): boolean {
  return useConversationStore.getState().loadState === "ready";
}

function markSynchronized({ database }: SyncContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await saveValue(transaction, HAS_SYNCHRONIZED_KEY, "true");
    transaction.runAfterCommit(() =>
      useConversationStore.setState({ loadState: "ready" }),
    );
  });
}

/** The top of the list is published first, so that it draws while the rest is read. */
async function restoreStores(context: SyncContext): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    await restoreOutbox(context, transaction);
    await restoreDrafts(transaction);
    await restoreProfiles(transaction);
    const topRecords = await selectTopRecords(transaction);
    transaction.runAfterCommit(() => publishRecords(topRecords));
  });
  await context.database.runTransaction(async (transaction) => {
    const records = await selectRecords(transaction);
    const hasSynchronized =
      (await selectValue(transaction, HAS_SYNCHRONIZED_KEY)) !== null;
    transaction.runAfterCommit(() => {
      publishRecords(records);
      if (hasSynchronized || records.length > 0) {
        useConversationStore.setState({ loadState: "ready" });
      }
    });
  });
}

async function reconcileAccount(context: SyncContext): Promise<void> {
  // Read before the request: a conversation that is added meanwhile may be absent from the response.
  const absentIds = new Set(useConversationStore.getState().records.keys());
  const { states, accountRevision } = await fetchAccountState();

  const unknownIds: string[] = [];
  for (const state of states) {
    absentIds.delete(state.id);
    const record = getRecord(state.id);
    if (!record) {
      unknownIds.push(state.id);
    } else if (replaceEqualDeep(record, mergeState(record, state)) === record) {
      schedulePendingTasks(context, record);
    } else {
      await updateConversation(context, state.id, (storedRecord) =>
        mergeState(storedRecord, state),
      );
    }
  }
  for (const conversationId of absentIds) {
    if (!getRecord(conversationId)?.isReadOnly) {
      await markReadOnly(context, conversationId);
    }
  }
  await fetchConversations(context, unknownIds);
  await applyAccountRevision(context, accountRevision);
  context.historyQueue.schedule();
  fetchPresence().catch(logUnexpectedError);
}

async function fetchAccountState(): Promise<{
  states: Schemas["ConversationState"][];
  accountRevision: number;
}> {
  let page = await requestApi("get", "/sync");
  const states = [...page.items];
  while (page.nextCursor) {
    page = await requestApi("get", "/sync", {
      query: { cursor: page.nextCursor },
    });
    states.push(...page.items);
  }
  return { states, accountRevision: page.accountRevision };
}

async function fetchConversations(
  context: SyncContext,
  ids: string[],
): Promise<void> {
  for (let index = 0; index < ids.length; index += MAX_IDS_PER_REQUEST) {
    const page = await requestApi("get", "/conversations", {
      query: { ids: ids.slice(index, index + MAX_IDS_PER_REQUEST).join(",") },
    });
    await addConversations(context, page.items);
  }
}
