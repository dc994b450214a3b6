import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { Linking } from "react-native";

import { selectSessionStatus, useSessionStore } from "../auth/sessionStore";
import { getAppLinkPath } from "./appLinks";

// Stored, because choosing a language of the other direction restarts the app during sign-in.
const STORAGE_KEY = "deferredLink";

/** Keeps a link that opened the app before sign-in, when the router redirects to Welcome. */
async function deferLink(url: string | null): Promise<void> {
  // The system passes only links of the app's own hosts, so the URL's origin is trusted.
  const path = url && getAppLinkPath(url, url);
  if (path && selectSessionStatus(useSessionStore.getState()) !== "signed-in") {
    await AsyncStorage.setItem(STORAGE_KEY, path);
  }
}

/** `sessionRestoration` resolves once it is known whether the user is signed in. */
export function startLinkDeferral(
  sessionRestoration: Promise<void>,
): () => void {
  void sessionRestoration.then(async () =>
    deferLink((await Linking.getInitialURL()) ?? null),
  );
  const subscription = Linking.addEventListener(
    "url",
    ({ url }) => void deferLink(url),
  );
  return () => subscription.remove();
}

export async function openDeferredLink(): Promise<void> {
  const path = await AsyncStorage.getItem(STORAGE_KEY);
  if (path !== null) {
    await AsyncStorage.removeItem(STORAGE_KEY);
    router.navigate(path);
  }
}
