import type { PermissionResponse } from "expo";
import * as Audio from "expo-audio";
import { Camera } from "expo-camera";
import * as Contacts from "expo-contacts";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";

import type { PermissionName, Permissions } from "../Permissions";

interface PermissionModule {
  get: () => Promise<PermissionResponse>;
  request: () => Promise<PermissionResponse>;
}

const PERMISSION_MODULES: Record<PermissionName, PermissionModule> = {
  microphone: {
    get: Audio.getRecordingPermissionsAsync,
    request: Audio.requestRecordingPermissionsAsync,
  },
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  contacts: {
    get: Contacts.getPermissionsAsync,
    request: Contacts.requestPermissionsAsync,
  },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    request: Notifications.requestPermissionsAsync,
  },
};

export const nativePermissions: Permissions = {
  get: async (name) => (await PERMISSION_MODULES[name].get()).status,
  request: async (name) => (await PERMISSION_MODULES[name].request()).status,
  openSettings,
};
