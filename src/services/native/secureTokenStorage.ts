import * as SecureStore from "expo-secure-store";

import { createTokenStorage } from "../TokenStorage";

// Readable while the phone is locked, for incoming calls, and never restored to another device.
const STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStorage = createTokenStorage({
  getItem: (key) => SecureStore.getItemAsync(key, STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, STORE_OPTIONS),
});
