import { AppState } from "react-native";
import { createStore } from "zustand";

import type { AppLifecycle } from "../AppLifecycle";

export function createAppLifecycle(): AppLifecycle {
  const foregroundStore = createStore<boolean>(
    () => AppState.currentState === "active",
  );
  AppState.addEventListener("change", (state) =>
    foregroundStore.setState(state === "active"),
  );
  return {
    isForeground: foregroundStore.getState,
    subscribe: foregroundStore.subscribe,
  };
}
