import { DatabaseSync } from "node:sqlite";

import type { DatabaseStorage } from "../services/DatabaseStorage";
import { createNodeConnection } from "./createNodeConnection";

/** Real SQLite in memory. Like a file, a database outlives its connection until it is deleted. */
export function createMemoryDatabaseStorage(): DatabaseStorage & {
  getDatabaseNames(): string[];
} {
  const databases = new Map<string, DatabaseSync>();
  return {
    async openDatabase(name) {
      const database = databases.get(name) ?? new DatabaseSync(":memory:");
      databases.set(name, database);
      return createNodeConnection(database);
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
    getDatabaseNames: () => [...databases.keys()],
  };
}
