import { createTestServices } from "../testing/createTestServices";
import { fakeServer } from "../testing/fakeServer";
import { startTestSession } from "../testing/startTestSession";
import { restoreSession } from "./session";
import { getSession } from "./sessionStore";
import { signOut } from "./signOut";
import { startTokenRevocation } from "./startTokenRevocation";

let services;
let token;
let stopRevocation;

async function signOutOffline() {
  fakeServer.setReachable(false);
  await signOut(services);
  await jest.advanceTimersByTimeAsync(0);
  fakeServer.setReachable(true);
}

async function listRevokedTokens() {
  await jest.runAllTimersAsync();
  return fakeServer
    .getRequests("delete", "/auth/session")
    .map((request) => request.token);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createTestServices();
  await startTestSession(services);
  token = getSession().token;
  fakeServer.onRequest("delete", "/auth/session");
  stopRevocation = startTokenRevocation(services);
});

afterEach(() => {
  stopRevocation();
  jest.useRealTimers();
});

test("signing out revokes the token once", async () => {
  await signOut(services);

  expect(await listRevokedTokens()).toEqual([token]);
});

test("a sign-out made offline is revoked when the server is reachable again", async () => {
  await signOutOffline();

  expect(await listRevokedTokens()).toEqual([token]);
});

test("a sign-out made offline is revoked after a restart", async () => {
  await signOutOffline();
  stopRevocation();

  stopRevocation = startTokenRevocation(services);
  await restoreSession(services);

  expect(await listRevokedTokens()).toEqual([token]);
});

test("a token that the server already refuses is forgotten", async () => {
  fakeServer.revokeToken();

  await signOut(services);
  await jest.runAllTimersAsync();

  expect(await services.tokenStorage.getUnrevokedTokens()).toEqual([]);
});
