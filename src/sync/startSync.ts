import { randomUUID } from "expo-crypto";

import { getSession, hasSignedOut } from "../auth/sessionStore";
import { Database } from "../database/Database";
import { startQueryPersistence } from "../database/startQueryPersistence";
import { createAttachmentUploader } from "../media/outboxUploads";
import type { Services } from "../services/Services";
import { logUnexpectedError } from "./logUnexpectedError";
import { startSyncEngine } from "./startSyncEngine";

/** The session task that owns the account's database, and deletes it on sign-out. */
export function startSync({
  databaseStorage,
  appLifecycle,
  files,
}: Services): () => void {
  const { user } = getSession();
  const database = new Database(databaseStorage, `account-${user.id}.db`);
  const stopQueryPersistence = startQueryPersistence(database);
  const stopSyncEngine = startSyncEngine(
    {
      user,
      database,
      generateId: randomUUID,
      attachmentUploader: createAttachmentUploader(files),
    },
    appLifecycle,
  );

  return () => {
    stopSyncEngine();
    stopQueryPersistence();
    // Stopping the app with the session intact keeps the cache and the outbox.
    const isSignedOut = hasSignedOut(user.id);
    database.close({ shouldDelete: isSignedOut }).catch(logUnexpectedError);
  };
}
