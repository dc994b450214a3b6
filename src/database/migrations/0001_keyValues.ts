export const CREATE_KEY_VALUES = `
  CREATE TABLE key_values (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );
`;
