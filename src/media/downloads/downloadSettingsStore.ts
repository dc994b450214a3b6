import AsyncStorage from "@react-native-async-storage/async-storage";
import { useSyncExternalStore } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { useServices } from "../../services/useServices";
import type { Media } from "../types";
import {
  DEFAULT_DOWNLOAD_SETTINGS,
  type DownloadPolicy,
  type DownloadSettings,
  isAutoDownloadAllowed,
  type PolicyNetwork,
} from "./downloadPolicy";

export const useDownloadSettingsStore = create<DownloadSettings>()(
  persist(() => DEFAULT_DOWNLOAD_SETTINGS, {
    name: "downloadSettings",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateDownloadPolicy(
  network: PolicyNetwork,
  changes: Partial<DownloadPolicy>,
): void {
  useDownloadSettingsStore.setState(({ policies }) => ({
    policies: { ...policies, [network]: { ...policies[network], ...changes } },
  }));
}

export function setRoaming(isRoaming: boolean): void {
  useDownloadSettingsStore.setState({ isRoaming });
}

export function resetDownloadSettings(): void {
  useDownloadSettingsStore.setState(DEFAULT_DOWNLOAD_SETTINGS);
}

/** False until the stored settings have loaded, since they may be stricter than the defaults. */
export function useIsAutoDownloadAllowed(
  media: Pick<Media, "kind" | "sizeBytes">,
): boolean {
  const { network } = useServices();
  const { onFinishHydration, hasHydrated } = useDownloadSettingsStore.persist;
  const isHydrated = useSyncExternalStore(onFinishHydration, hasHydrated);
  const networkType = useSyncExternalStore(network.subscribe, network.getType);
  return useDownloadSettingsStore(
    (settings) =>
      isHydrated && isAutoDownloadAllowed(media, settings, networkType),
  );
}
