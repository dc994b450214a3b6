import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { NetworkType } from "../src/services/Network";
import type {
  PermissionName,
  PermissionStatus,
} from "../src/services/Permissions";

/** `"device"` defers to the real value. */
export type Override<Value> = Value | "device";

/** The state of the fakes. The dev menu edits it, and end-to-end tests seed it. */
export interface DevSettings {
  isToolbarHidden: boolean;
  networkType: Override<NetworkType>;
  callMedia: "automatic" | "real" | "fake";
  location: "london" | "suva" | "off";
  addressBook: "demo" | "empty" | "busy" | "unreadable";
  permissions: Partial<Record<PermissionName, Override<PermissionStatus>>>;
}

export const useDevSettingsStore = create<DevSettings>()(
  persist(
    (): DevSettings => ({
      isToolbarHidden: false,
      networkType: "device",
      callMedia: "automatic",
      location: "london",
      addressBook: "demo",
      permissions: {},
    }),
    { name: "devSettings", storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export function isOfflineSimulated(): boolean {
  return useDevSettingsStore.getState().networkType === "none";
}

export function setPermissionOverride(
  name: PermissionName,
  override: Override<PermissionStatus>,
): void {
  useDevSettingsStore.setState(({ permissions }) => ({
    permissions: { ...permissions, [name]: override },
  }));
}
