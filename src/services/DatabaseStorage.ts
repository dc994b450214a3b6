export type SqlParameters = (string | number | null)[];

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseStorage {
  openDatabase(name: string): Promise<SqliteConnection>;
  deleteDatabase(name: string): Promise<void>;
}
