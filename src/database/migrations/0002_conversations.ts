// Each `data` column holds the whole record as JSON. A field has its own column only when a query
// filters or sorts by it.
export const CREATE_CONVERSATIONS = `
  CREATE TABLE conversations (
    id TEXT PRIMARY KEY,
    draft TEXT NOT NULL DEFAULT '',
    data TEXT NOT NULL
  );
  CREATE INDEX conversations_by_list_order
    ON conversations (data ->> '$.settings.pinnedAt', data ->> '$.lastMessage.createdAt');

  CREATE TABLE messages (
    id TEXT PRIMARY KEY,
    conversation_id TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    created_at_ms INTEGER NOT NULL,
    counts_as_unread INTEGER NOT NULL,
    is_deleted_for_me INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    data TEXT NOT NULL
  );
  CREATE INDEX messages_by_sequence ON messages (conversation_id, sequence, counts_as_unread);
  -- A search scans this covering index, newest first, and reads only the matching rows.
  CREATE INDEX messages_by_time ON messages (created_at_ms, search_text);

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    data TEXT NOT NULL
  );
`;
