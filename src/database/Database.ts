import { Mutex } from "async-mutex";

import type {
  DatabaseStorage,
  SqliteConnection,
  SqlParameters,
} from "../services/DatabaseStorage";
import { migrateDatabase } from "./migrateDatabase";

export interface Transaction {
  execute(sql: string, parameters?: SqlParameters): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
  /** Parses the JSON in the `data` column of each selected row. */
  selectDocuments<Document>(
    sql: string,
    parameters?: SqlParameters,
  ): Promise<Document[]>;
  /** Runs `callback` after the commit and before the next transaction, so stores change in commit order. */
  runAfterCommit(callback: () => void): void;
}

export class DatabaseClosedError extends Error {
  constructor(databaseName: string) {
    super(`Database name=${databaseName} is closed`);
    this.name = "DatabaseClosedError";
  }
}

// expo-sqlite interleaves concurrent statements into an open transaction. All instances share the
// mutex, so that a sign-in cannot open a file that the previous sign-out is still deleting.
const mutex = new Mutex();

/** A SQLite file that is opened and migrated by its first transaction. */
export class Database {
  private connection: SqliteConnection | null = null;
  private isClosed = false;

  constructor(
    private readonly storage: DatabaseStorage,
    private readonly name: string,
  ) {}

  /** Transactions run one at a time, in call order. `operation` must not wait for the network. */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      this.assertIsOpen();
      this.connection ??= await this.openConnection();
      const commitCallbacks: (() => void)[] = [];
      const transaction = createTransaction(this.connection, commitCallbacks);
      const result = await runAtomically(this.connection, () =>
        operation(transaction),
      );
      // An ended session must not publish its rows to the next session's stores.
      this.assertIsOpen();
      commitCallbacks.forEach((callback) => callback());
      return result;
    });
  }

  /** Rejects every unfinished and later transaction with `DatabaseClosedError`. */
  close({ shouldDelete }: { shouldDelete: boolean }): Promise<void> {
    this.isClosed = true;
    return mutex.runExclusive(async () => {
      await this.connection?.closeAsync();
      this.connection = null;
      if (shouldDelete) {
        await this.storage.deleteDatabase(this.name);
      }
    });
  }

  private async openConnection(): Promise<SqliteConnection> {
    const connection = await this.storage.openDatabase(this.name);
    try {
      await connection.execAsync("PRAGMA journal_mode = WAL");
      await runAtomically(connection, () => migrateDatabase(connection));
      return connection;
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
  }

  private assertIsOpen(): void {
    if (this.isClosed) {
      throw new DatabaseClosedError(this.name);
    }
  }
}

async function runAtomically<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync("BEGIN");
  try {
    const result = await operation();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await connection.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

function createTransaction(
  connection: SqliteConnection,
  commitCallbacks: (() => void)[],
): Transaction {
  return {
    async execute(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) =>
      connection.getAllAsync(sql, parameters),
    async selectDocuments<Document>(
      sql: string,
      parameters: SqlParameters = [],
    ) {
      const rows = await connection.getAllAsync<{ data: string }>(
        sql,
        parameters,
      );
      return rows.map((row) => JSON.parse(row.data) as Document);
    },
    runAfterCommit(callback) {
      commitCallbacks.push(callback);
    },
  };
}
