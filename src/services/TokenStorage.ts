const SESSION_TOKEN_KEY = "token";
const UNREVOKED_TOKENS_KEY = "unrevokedTokens";

/** Keeps tokens across launches. */
export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** The tokens of sessions that have ended on this device but not yet on the server. */
  getUnrevokedTokens(): Promise<string[]>;
  setUnrevokedTokens(tokens: string[]): Promise<void>;
}

interface KeyValueStorage {
  getItem(key: string): Promise<string | null> | string | null;
  setItem(key: string, value: string): Promise<void> | void;
  removeItem(key: string): Promise<void> | void;
}

export function createTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: async () => storage.getItem(SESSION_TOKEN_KEY),
    setToken: async (token) => storage.setItem(SESSION_TOKEN_KEY, token),
    deleteToken: async () => storage.removeItem(SESSION_TOKEN_KEY),
    getUnrevokedTokens: async () =>
      JSON.parse(
        (await storage.getItem(UNREVOKED_TOKENS_KEY)) ?? "[]",
      ) as string[],
    setUnrevokedTokens: async (tokens) =>
      storage.setItem(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens)),
  };
}
