export const CREATE_PROFILES = `
  CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL
  );
`;
