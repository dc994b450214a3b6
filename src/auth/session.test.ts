import AsyncStorage from "@react-native-async-storage/async-storage";

import { requestApi } from "../api/client";
import { createTestServices } from "../testing/createTestServices";
import { fakeServer } from "../testing/fakeServer";
import { startTestSession } from "../testing/startTestSession";
import { restoreSession, updateSession } from "./session";
import {
  getSession,
  selectSessionStatus,
  useSessionStore,
} from "./sessionStore";
import { signOut } from "./signOut";

let services;

function getSessionStatus() {
  return selectSessionStatus(useSessionStore.getState());
}

async function restartApp() {
  useSessionStore.setState(useSessionStore.getInitialState());
  await restoreSession(services);
}

beforeEach(async () => {
  services = createTestServices();
  await startTestSession(services);
});

test("restores the token and the user without the server", async () => {
  const expectedSession = getSession();
  fakeServer.setReachable(false);

  await restartApp();

  expect(getSession()).toEqual(expectedSession);
});

test("restores the onboarding step", async () => {
  await updateSession({ onboardingStep: "profile-setup" });

  await restartApp();

  expect(getSessionStatus()).toBe("profile-setup");
});

test("ignores a token that outlived an uninstall", async () => {
  await AsyncStorage.clear();

  await restartApp();

  expect(getSessionStatus()).toBe("signed-out");
});

test("starts signed out when the token storage is unreadable", async () => {
  jest
    .spyOn(services.tokenStorage, "getToken")
    .mockRejectedValue(new Error("keystore unavailable"));

  await restartApp();

  expect(getSessionStatus()).toBe("signed-out");
});

test("keeps the token out of unencrypted storage", async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toContain(getSession().token);
});

test("a 401 response ends the session", async () => {
  fakeServer.revokeToken();

  await expect(requestApi("get", "/me")).rejects.toMatchObject({ status: 401 });

  expect(getSessionStatus()).toBe("signed-out");
});

test("signing out offline removes the token and the user", async () => {
  fakeServer.setReachable(false);

  await signOut(services);

  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(await AsyncStorage.getItem("account")).toBeNull();
});
