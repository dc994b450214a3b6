import { createStore } from "zustand";

import {
  createFakeBackgroundCall,
  createFakeCallAudio,
  createFakeWebRtc,
} from "../calls/testing/fakeCallServices";
import { createFakeBilling } from "../credit/testing/createFakeBilling";
import type { NetworkType } from "../services/Network";
import type { PermissionName, PermissionStatus } from "../services/Permissions";
import type { Services } from "../services/Services";
import {
  createTokenStorage,
  type TokenStorage,
} from "../services/TokenStorage";
import { createFakeFiles, createFakeMediaPicker } from "./createFakeFiles";
import { createMemoryDatabaseStorage } from "./createMemoryDatabaseStorage";
import { createFakeVoiceAudio } from "./createFakeVoiceAudio";
import {
  createFakePushGateway,
  createFakeQuickActions,
} from "./fakeLaunchServices";

/** In-memory services. The `set*` methods let a test act as the device. */
export function createTestServices() {
  return {
    serverUrl: "https://linnet.test",
    tokenStorage: createFakeTokenStorage(),
    databaseStorage: createMemoryDatabaseStorage(),
    permissions: createFakePermissions(),
    network: createFakeNetwork(),
    voiceAudio: createFakeVoiceAudio(),
    appLifecycle: createFakeAppLifecycle(),
    files: createFakeFiles(),
    mediaPicker: createFakeMediaPicker(),
    webRtc: createFakeWebRtc(),
    callAudio: createFakeCallAudio(),
    backgroundCall: createFakeBackgroundCall(),
    billing: createFakeBilling(),
    addressBook: { listEntries: jest.fn(async () => []) },
    geolocation: {
      isEnabled: jest.fn(async () => true),
      getCoordinates: jest.fn(async () => ({
        latitude: 51.5,
        longitude: -0.12,
      })),
    },
    MapView: jest.fn(() => null),
    QrScanner: jest.fn(() => null),
    pushGateway: createFakePushGateway(),
    quickActions: createFakeQuickActions(),
  } satisfies Services;
}

function createFakeTokenStorage(): TokenStorage {
  const values = new Map<string, string>();
  return createTokenStorage({
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  });
}

/** Every permission starts granted, and a prompt for an undetermined one is accepted. */
function createFakePermissions() {
  const statuses = new Map<PermissionName, PermissionStatus>();
  const getStatus = async (name: PermissionName) =>
    statuses.get(name) ?? "granted";
  return {
    get: getStatus,
    request: (name: PermissionName) => {
      if (statuses.get(name) === "undetermined") {
        statuses.set(name, "granted");
      }
      return getStatus(name);
    },
    openSettings: jest.fn(async () => undefined),
    setStatus: (name: PermissionName, status: PermissionStatus) =>
      void statuses.set(name, status),
  };
}

function createFakeNetwork() {
  const { getState, setState, subscribe } = createStore<NetworkType>(
    () => "wifi",
  );
  return { getType: getState, setType: setState, subscribe };
}

function createFakeAppLifecycle() {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return { isForeground: getState, setForeground: setState, subscribe };
}
