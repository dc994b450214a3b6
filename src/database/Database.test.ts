import { createMemoryDatabaseStorage } from "../testing/createMemoryDatabaseStorage";
import { Database, DatabaseClosedError } from "./Database";
import { saveValue, selectValue } from "./keyValueTable";
import { CREATE_KEY_VALUES } from "./migrations/0001_keyValues";

function createDatabase(storage = createMemoryDatabaseStorage()) {
  return new Database(storage, "test.db");
}

function writeValue(database, value) {
  return database.runTransaction((transaction) =>
    saveValue(transaction, "key", value),
  );
}

function readValue(database) {
  return database.runTransaction((transaction) =>
    selectValue(transaction, "key"),
  );
}

test("a failed transaction rolls back, skips its callbacks and spares a concurrent one", async () => {
  const database = createDatabase();
  const callback = jest.fn();

  const results = await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await saveValue(transaction, "key", "uncommitted");
      transaction.runAfterCommit(callback);
      throw new Error("failure");
    }),
    readValue(database),
  ]);

  expect(results).toMatchObject([{ status: "rejected" }, { value: null }]);
  expect(callback).not.toHaveBeenCalled();
});

test("a transaction that is running at close publishes nothing", async () => {
  const database = createDatabase();
  const callback = jest.fn();

  const result = database.runTransaction(async (transaction) => {
    transaction.runAfterCommit(callback);
    void database.close({ shouldDelete: true });
  });

  await expect(result).rejects.toThrow(DatabaseClosedError);
  expect(callback).not.toHaveBeenCalled();
});

test.each([
  { shouldDelete: false, expected: "value" },
  { shouldDelete: true, expected: null },
])(
  "reopening during a close with shouldDelete=$shouldDelete reads $expected",
  async ({ shouldDelete, expected }) => {
    const storage = createMemoryDatabaseStorage();
    const database = createDatabase(storage);
    await writeValue(database, "value");

    void database.close({ shouldDelete });

    expect(await readValue(createDatabase(storage))).toBe(expected);
  },
);

test("an older file gets the remaining migrations and keeps its rows", async () => {
  const storage = createMemoryDatabaseStorage();
  const connection = await storage.openDatabase("test.db");
  await connection.execAsync(
    `${CREATE_KEY_VALUES} INSERT INTO key_values VALUES ('key', 'value'); PRAGMA user_version = 1;`,
  );
  const database = createDatabase(storage);

  const messages = await database.runTransaction((transaction) =>
    transaction.selectRows("SELECT * FROM messages"),
  );

  expect(messages).toEqual([]);
  expect(await readValue(database)).toBe("value");
});

test("a file that failed to open is opened by the next transaction", async () => {
  const storage = createMemoryDatabaseStorage();
  jest
    .spyOn(storage, "openDatabase")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  const database = createDatabase(storage);
  await expect(readValue(database)).rejects.toThrow("disk I/O error");

  await writeValue(database, "value");

  expect(await readValue(database)).toBe("value");
});
