import type { DatabaseSync } from "node:sqlite";

import type { SqliteConnection } from "../services/DatabaseStorage";

/** Gives `node:sqlite` the interface of expo-sqlite. The caller closes `database`. */
export function createNodeConnection(database: DatabaseSync): SqliteConnection {
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) =>
      database.prepare(sql).run(...parameters),
    getAllAsync: async (sql, parameters) =>
      database.prepare(sql).all(...parameters) as never,
    closeAsync: async () => undefined,
  };
}
