import { fakeServer } from "../testing/fakeServer";
import { ApiError } from "./ApiError";
import { subscribeToConnect } from "./connectionStore";
import { emitEvent, subscribeToEvent } from "./socket";

const RECEIPT = { conversationId: "conversation-1", sequence: 1 };

beforeEach(() => fakeServer.connectClient());

test("resolves with the acknowledgement", async () => {
  fakeServer.onEvent("message:read", { unreadCount: 0 });

  await expect(emitEvent("message:read", RECEIPT)).resolves.toEqual({
    unreadCount: 0,
  });
});

test("rejects with the code and retry time of an error acknowledgement", async () => {
  fakeServer.onEvent(
    "message:read",
    new ApiError("rate_limited", "limit exceeded", { retryAfterSeconds: 30 }),
  );

  await expect(emitEvent("message:read", RECEIPT)).rejects.toMatchObject({
    code: "rate_limited",
    retryAfterSeconds: 30,
  });
});

test("does not buffer an event while disconnected", async () => {
  fakeServer.setReachable(false);

  await expect(emitEvent("message:read", RECEIPT)).rejects.toMatchObject({
    code: "offline",
  });
  fakeServer.setReachable(true);

  expect(fakeServer.getEvents("message:read")).toEqual([]);
});

test("replaces the connection after an acknowledgement timeout", async () => {
  const handleConnect = jest.fn();
  subscribeToConnect(handleConnect);
  fakeServer.onEvent(
    "message:read",
    new ApiError("offline", "acknowledgement lost"),
  );

  await expect(emitEvent("message:read", RECEIPT)).rejects.toMatchObject({
    code: "offline",
  });

  expect(handleConnect).toHaveBeenCalledTimes(1);
});

test("keeps a subscription across a reconnection", () => {
  const handleEvent = jest.fn();
  subscribeToEvent("account:changed", handleEvent);

  fakeServer.setReachable(false);
  fakeServer.setReachable(true);
  fakeServer.publishEvent("account:changed", { accountRevision: 2 });

  expect(handleEvent.mock.calls).toEqual([[{ accountRevision: 2 }]]);
});

test("delivers no event after unsubscribing", () => {
  const handleEvent = jest.fn();
  const unsubscribe = subscribeToEvent("account:changed", handleEvent);

  unsubscribe();
  fakeServer.publishEvent("account:changed", { accountRevision: 2 });

  expect(handleEvent).not.toHaveBeenCalled();
});
