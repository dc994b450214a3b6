// Each `data` column holds the whole record as JSON. A field has its own column only when a query
// filters or sorts by it.
export const CREATE_CONVERSATIONS = `
  CREATE TABLE conversations (
    id TEXT PRIMARY KEY,
    draft TEXT NOT NULL DEFAULT '',
    data TEXT NOT NULL
  );

  CREATE TABLE messages (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    conversation_id TEXT NOT NULL,
    sender_id TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX messages_by_sequence ON messages (conversation_id, sequence, sender_id);

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    data TEXT NOT NULL
  );
`;
