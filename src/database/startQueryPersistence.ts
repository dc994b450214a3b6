import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { persistQueryClient } from "@tanstack/react-query-persist-client";

import { QUERY_CACHE_MAX_AGE_MS, queryClient } from "../api/queryClient";
import type { Database } from "./Database";
import { deleteValue, saveValue, selectValue } from "./keyValueTable";

/** Restores the query cache from `database`, and saves it there until the returned function is called. */
export function startQueryPersistence(database: Database): () => void {
  const persister = createAsyncStoragePersister({
    key: "queryCache",
    storage: {
      getItem: (key) =>
        database.runTransaction((transaction) => selectValue(transaction, key)),
      setItem: (key, value) =>
        database.runTransaction((transaction) =>
          saveValue(transaction, key, value),
        ),
      removeItem: (key) =>
        database.runTransaction((transaction) => deleteValue(transaction, key)),
    },
  });
  const [stopPersistence, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: QUERY_CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which would empty the cache offline.
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
    },
  });
  // The library discards a cache that it cannot read, and the queries are fetched again.
  restoration.catch(() => undefined);
  return stopPersistence;
}
