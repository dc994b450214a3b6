import { subscribeToConnect, useConnectionStore } from "../api/connectionStore";
import { createTestServices } from "../testing/createTestServices";
import { fakeServer } from "../testing/fakeServer";
import {
  createCurrentUser,
  startTestSession,
} from "../testing/startTestSession";
import { getSession, useSessionStore } from "./sessionStore";
import { startConnection } from "./startConnection";

let services;
let stopConnection;

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function failNextHandshake(result) {
  jest.spyOn(fakeServer, "getHandshakeResult").mockReturnValueOnce(result);
  services.network.setType("cellular");
  await flushPromises();
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  fakeServer.onRequest("get", "/me", await startTestSession(services));
  stopConnection = startConnection(services);
  await flushPromises();
});

afterEach(() => {
  stopConnection();
  jest.useRealTimers();
});

test("reconnects when the network type changes", async () => {
  const handleConnect = jest.fn();
  subscribeToConnect(handleConnect);

  services.network.setType("cellular");
  await flushPromises();

  expect(handleConnect).toHaveBeenCalledTimes(1);
});

test("stays online when the device reports no network but the server responds", async () => {
  services.network.setType("none");
  await flushPromises();

  expect(useConnectionStore.getState()).toMatchObject({
    isOffline: false,
    isSocketConnected: true,
  });
});

test("reconnects on foreground without waiting for the backoff delay", async () => {
  services.appLifecycle.setForeground(false);
  await failNextHandshake("unreachable");

  services.appLifecycle.setForeground(true);
  await flushPromises();

  expect(useConnectionStore.getState().isSocketConnected).toBe(true);
});

test("retries a handshake that a busy server refused", async () => {
  await failNextHandshake("server_busy");

  await jest.runOnlyPendingTimersAsync();

  expect(useConnectionStore.getState().isSocketConnected).toBe(true);
});

test("ends the session when the server revokes the token", async () => {
  fakeServer.revokeToken();
  await flushPromises();

  expect(useSessionStore.getState().session).toBeNull();
});

test("refreshes the user after a change on another device", async () => {
  fakeServer.onRequest("get", "/me", createCurrentUser({ pin: "ABCD2345" }));

  fakeServer.publishEvent("account:changed", { accountRevision: 2 });
  await flushPromises();

  expect(getSession().user.pin).toBe("ABCD2345");
});
