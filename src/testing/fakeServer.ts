import type { AxiosRequestConfig } from "axios";
import { AxiosError } from "axios";
import AxiosMockAdapter from "axios-mock-adapter";
import { Manager } from "socket.io-client";

import { ApiError } from "../api/ApiError";
import { httpClient } from "../api/client";
import { useConnectionStore } from "../api/connectionStore";
import { connectSocket } from "../api/socket";
import type { ClientEvents, HttpMethod, ServerEvents } from "../api/types";
import { FakeSocket, type HandshakeResult } from "./FakeSocket";

interface RecordedRequest {
  method: string;
  url: string;
  query: Record<string, unknown>;
  body: unknown;
  token: string | undefined;
}

interface Route {
  method: HttpMethod;
  pattern: RegExp;
  response: unknown;
}

/**
 * Replaces the HTTP and socket transports, so that tests run the real `src/api`.
 *
 * A `response` is a body, an `ApiError`, or a function of the request (or event payload) that
 * returns or throws either. An `ApiError` with the code `offline` simulates a lost response.
 */
class FakeServer {
  private routes: Route[] = [];
  private requests: RecordedRequest[] = [];
  private eventResponses = new Map<string, unknown>();
  private events: { name: string; payload: unknown }[] = [];
  private isReachable = true;
  private isTokenRevoked = false;
  private socket: FakeSocket | undefined;
  private disconnectClient: (() => void) | undefined;

  /** Sets an endpoint's response. A function receives `{ path, query, body, token }`. */
  onRequest(method: HttpMethod, pathTemplate: string, response?: unknown) {
    this.routes.unshift({
      method,
      pattern: compilePathTemplate(pathTemplate),
      response,
    });
  }

  /** Sets an event's acknowledgement, which is `{}` by default. */
  onEvent(name: keyof ClientEvents, response: unknown) {
    this.eventResponses.set(name, response);
  }

  getRequests(method: HttpMethod, pathTemplate: string) {
    const pattern = compilePathTemplate(pathTemplate);
    return this.requests.filter(
      (request) => request.method === method && pattern.test(request.url),
    );
  }

  /** Returns the payloads that the app has emitted for an event. */
  getEvents(name: keyof ClientEvents) {
    return this.events
      .filter((event) => event.name === name)
      .map((event) => event.payload);
  }

  /** Sends an event to the app. It is lost if the socket is disconnected. */
  publishEvent<Name extends keyof ServerEvents>(
    name: Name,
    payload: ServerEvents[Name],
  ) {
    this.socket?.receiveEvent(name, payload);
  }

  /** Connects the app's socket, for tests that do not run the session tasks. */
  connectClient() {
    this.disconnectClient = connectSocket({
      serverUrl: "https://linnet.test",
      token: "test-token",
      onUnauthorized: jest.fn(),
    });
    this.socket?.completeHandshake();
  }

  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.socket?.closeConnection("transport close");
    }
    this.socket?.completeHandshake();
  }

  revokeToken() {
    this.isTokenRevoked = true;
    this.socket?.closeConnection("io server disconnect");
  }

  installTransports() {
    new AxiosMockAdapter(httpClient)
      .onAny()
      .reply((config) => this.handleRequest(config));
    jest.spyOn(Manager.prototype, "socket").mockImplementation(() => {
      this.socket = new FakeSocket(this);
      return this.socket as never;
    });
  }

  resetState() {
    this.disconnectClient?.();
    Object.assign(this, new FakeServer(), {
      socket: undefined,
      disconnectClient: undefined,
    });
    useConnectionStore.setState(useConnectionStore.getInitialState());
  }

  getHandshakeResult(): HandshakeResult {
    if (!this.isReachable) {
      return "unreachable";
    }
    return this.isTokenRevoked ? "unauthorized" : "accepted";
  }

  async acknowledgeEvent(name: string, payload: unknown) {
    this.events.push({ name, payload });
    const result = await resolveResponse(
      this.eventResponses.get(name) ?? {},
      payload,
    );
    return result instanceof ApiError ? serializeError(result) : result;
  }

  private async handleRequest(
    config: AxiosRequestConfig,
  ): Promise<[number, unknown, object?]> {
    if (!this.isReachable) {
      throw createNetworkError();
    }
    const request = parseRequest(config);
    this.requests.push(request);
    if (this.isTokenRevoked && request.token) {
      return [
        401,
        serializeError(new ApiError("unauthorized", "The token is revoked")),
      ];
    }

    const route = this.routes.find(
      ({ method, pattern }) =>
        method === request.method && pattern.test(request.url),
    );
    if (!route) {
      return [
        404,
        serializeError(
          new ApiError(
            "not_found",
            `No response is set for ${request.method} ${request.url}`,
          ),
        ),
      ];
    }
    const path = { ...route.pattern.exec(request.url)?.groups };
    const result = await resolveResponse(route.response, { ...request, path });
    return result instanceof ApiError
      ? [result.status ?? 400, serializeError(result)]
      : [200, result];
  }
}

async function resolveResponse(
  response: unknown,
  input: unknown,
): Promise<unknown> {
  let result: unknown;
  try {
    result = typeof response === "function" ? await response(input) : response;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    result = error;
  }
  if (result instanceof ApiError && result.code === "offline") {
    throw createNetworkError();
  }
  return result;
}

function parseRequest({
  method = "get",
  url = "",
  params = {},
  data,
  headers,
}: AxiosRequestConfig): RecordedRequest {
  return {
    method,
    url,
    query: params,
    body: typeof data === "string" ? JSON.parse(data) : data,
    token: headers?.Authorization?.replace("Bearer ", ""),
  };
}

function compilePathTemplate(pathTemplate: string): RegExp {
  return new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
}

function serializeError({
  code,
  message,
  retryAfterSeconds,
  maxSizeBytes,
}: ApiError) {
  return { error: { code, message, retryAfterSeconds, maxSizeBytes } };
}

function createNetworkError() {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

/** Installed and reset before each test of any file that imports it. */
export const fakeServer = new FakeServer();

beforeEach(() => {
  fakeServer.resetState();
  fakeServer.installTransports();
});
