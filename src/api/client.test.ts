import AxiosMockAdapter from "axios-mock-adapter";

import { fakeServer } from "../testing/fakeServer";
import { ApiError } from "./ApiError";
import { authorizeRequests, httpClient, requestApi } from "./client";
import { useConnectionStore } from "./connectionStore";

test("encodes path parameters", async () => {
  fakeServer.onRequest("get", "/users/by-pin/{pin}", ({ url }) => ({ url }));

  const response = await requestApi("get", "/users/by-pin/{pin}", {
    path: { pin: "../me?" },
  });

  expect(response).toEqual({ url: "/users/by-pin/..%2Fme%3F" });
});

test("rejects with the code, status and retry time of an error response", async () => {
  fakeServer.onRequest(
    "get",
    "/me",
    new ApiError("rate_limited", "limit exceeded", {
      status: 429,
      retryAfterSeconds: 30,
    }),
  );

  await expect(requestApi("get", "/me")).rejects.toMatchObject({
    code: "rate_limited",
    status: 429,
    retryAfterSeconds: 30,
  });
});

test.each([
  [502, "offline"],
  [500, "internal_error"],
])("maps an uncoded response with status %d to %s", async (status, code) => {
  new AxiosMockAdapter(httpClient).onAny().reply(status, "<html></html>");

  await expect(requestApi("get", "/me")).rejects.toMatchObject({ code });
});

test("goes offline when a request gets no response", async () => {
  fakeServer.setReachable(false);

  await expect(requestApi("get", "/me")).rejects.toMatchObject({
    code: "offline",
  });

  expect(useConnectionStore.getState().isOffline).toBe(true);
});

test("goes online when a request gets a response", async () => {
  useConnectionStore.setState({ isOffline: true });
  fakeServer.onRequest("get", "/me", {});

  await requestApi("get", "/me");

  expect(useConnectionStore.getState().isOffline).toBe(false);
});

test("stays online after a lost response while the socket is connected", async () => {
  fakeServer.connectClient();
  fakeServer.onRequest("get", "/me", new ApiError("offline", "response lost"));

  await expect(requestApi("get", "/me")).rejects.toThrow();

  expect(useConnectionStore.getState().isOffline).toBe(false);
});

test("cancels a request whose authorization ends before the response", async () => {
  const deauthorizeRequests = authorizeRequests("token", jest.fn());
  fakeServer.onRequest("get", "/me", deauthorizeRequests);

  await expect(requestApi("get", "/me")).rejects.toMatchObject({
    code: "canceled",
  });
});
