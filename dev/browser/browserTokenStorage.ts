import type { TokenStorage } from "../../src/services/TokenStorage";

const TOKEN_KEY = "token";

export const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
