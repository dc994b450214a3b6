import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "../TokenStorage";

const TOKEN_KEY = "sessionToken";
// Readable while the phone is locked, for incoming calls, and never restored to another device.
const STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  setToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
