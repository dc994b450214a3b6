import type { Schemas } from "../api/types";
import type { Database } from "../database/Database";
import type { AttachmentUploader } from "../messages/data/attachments";
import type { TaskQueue } from "./TaskQueue";

/**
 * The resources of one session. Asynchronous work keeps the context that it started with, so work
 * that outlives a sign-out cannot touch the next account.
 */
export interface SyncContext {
  user: Schemas["PublicUser"];
  database: Database;
  generateId: () => string;
  /** Absent in scripts that send only text. */
  attachmentUploader?: AttachmentUploader;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  accountQueue: TaskQueue;
  historyQueue: TaskQueue;
  // These are keyed by conversation id.
  changesQueue: TaskQueue<string>;
  draftQueue: TaskQueue<string>;
  outboxQueue: TaskQueue<string>;
  receiptQueue: TaskQueue<string>;
  settingsQueue: TaskQueue<string>;
}

let activeContext: SyncContext | null = null;

export function setSyncContext(context: SyncContext | null): void {
  activeContext = context;
}

export function getSyncContext(): SyncContext {
  if (!activeContext) {
    throw new Error("getSyncContext was called before startSyncEngine");
  }
  return activeContext;
}
