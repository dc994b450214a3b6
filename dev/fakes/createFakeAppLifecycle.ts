import { createStore } from "zustand";

import type { AppLifecycle } from "../../src/services/AppLifecycle";
import { useDevMenuStore } from "../menu/devMenuStore";

/** The app is in the background while the dev menu covers it, so it rechecks permissions afterwards. */
export function createFakeAppLifecycle(
  deviceLifecycle: AppLifecycle,
): AppLifecycle {
  const isForeground = () =>
    deviceLifecycle.isForeground() && !useDevMenuStore.getState().isOpen;

  const foregroundStore = createStore(isForeground);
  const updateForeground = () => foregroundStore.setState(isForeground());
  deviceLifecycle.subscribe(updateForeground);
  useDevMenuStore.subscribe(updateForeground);

  return { isForeground, subscribe: foregroundStore.subscribe };
}
