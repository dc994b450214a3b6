import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseStorage } from "../DatabaseStorage";

export const sqliteDatabaseStorage: DatabaseStorage = {
  openDatabase: openDatabaseAsync,
  deleteDatabase: deleteDatabaseAsync,
};
