import type {
  PermissionName,
  Permissions,
} from "../../src/services/Permissions";
import {
  setPermissionOverride,
  useDevSettingsStore,
} from "../devSettingsStore";
import { openDevMenu } from "../menu/devMenuStore";

function getOverride(name: PermissionName) {
  return useDevSettingsStore.getState().permissions[name] ?? "device";
}

/** Applies the dev menu's overrides. The menu also acts as the system settings for a denied one. */
export function createFakePermissions(
  devicePermissions: Permissions,
): Permissions {
  return {
    async get(name) {
      const override = getOverride(name);
      return override === "device" ? devicePermissions.get(name) : override;
    },
    async request(name) {
      if (getOverride(name) === "undetermined") {
        setPermissionOverride(name, "device");
      }
      const override = getOverride(name);
      return override === "device" ? devicePermissions.request(name) : override;
    },
    async openSettings() {
      const { permissions } = useDevSettingsStore.getState();
      return Object.values(permissions).includes("denied")
        ? openDevMenu()
        : devicePermissions.openSettings();
    },
  };
}
