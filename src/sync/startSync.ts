import { randomUUID } from "expo-crypto";

import { getSession, useSessionStore } from "../auth/sessionStore";
import { Database } from "../database/Database";
import { startQueryPersistence } from "../database/startQueryPersistence";
import type { Services } from "../services/Services";
import { logUnexpectedError } from "./logUnexpectedError";
import { startSyncEngine } from "./startSyncEngine";

/** The session task that owns the account's database, and deletes it on sign-out. */
export function startSync({
  databaseStorage,
  appLifecycle,
}: Services): () => void {
  const userId = getSession().user.id;
  const database = new Database(databaseStorage, `account-${userId}.db`);
  const stopQueryPersistence = startQueryPersistence(database);
  const stopSyncEngine = startSyncEngine(
    { userId, database, generateId: randomUUID },
    appLifecycle,
  );

  return () => {
    stopSyncEngine();
    stopQueryPersistence();
    // Stopping the app with the session intact keeps the cache and the outbox.
    const isSignedOut = useSessionStore.getState().session?.user.id !== userId;
    database.close({ shouldDelete: isSignedOut }).catch(logUnexpectedError);
  };
}
