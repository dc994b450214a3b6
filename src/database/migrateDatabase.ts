import type { SqliteConnection } from "../services/DatabaseStorage";
import { CREATE_KEY_VALUES } from "./migrations/0001_keyValues";
import { CREATE_CONVERSATIONS } from "./migrations/0002_conversations";
import { CREATE_PROFILES } from "./migrations/0003_profiles";

/** Append only: `PRAGMA user_version` stores how many of these a file has applied. */
const MIGRATIONS = [CREATE_KEY_VALUES, CREATE_CONVERSATIONS, CREATE_PROFILES];

export async function migrateDatabase(
  connection: SqliteConnection,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  let version = row?.user_version ?? 0;
  for (const migration of MIGRATIONS.slice(version)) {
    version += 1;
    await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${version}`);
  }
}
