import { io, type Socket } from "socket.io-client";

import { ApiError, isErrorResponse } from "./ApiError";
import {
  setServerReachable,
  setSocketConnected,
  setSuspended,
} from "./connectionStore";
import type { ClientAcks, ClientEvents, ServerEvents } from "./types";

const CONNECT_TIMEOUT_MS = 10_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const REFUSED_HANDSHAKE_RETRY_DELAY_MS = 5_000;

interface SocketOptions {
  serverUrl: string;
  token: string;
  onUnauthorized: () => void;
}

type EventListener = (name: string, payload: unknown) => void;

const eventListeners = new Set<EventListener>();
let activeSocket: Socket | undefined;

/** Opens the socket and keeps it connected until the returned function is called. */
export function connectSocket({
  serverUrl,
  token,
  onUnauthorized,
}: SocketOptions): () => void {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ["websocket"],
    timeout: CONNECT_TIMEOUT_MS,
    autoConnect: false,
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  socket.onAny((name: string, payload: unknown) => {
    eventListeners.forEach((listener) => listener(name, payload));
  });
  socket.on("connect", () => {
    setSuspended(false);
    setSocketConnected(true);
  });
  // socket.io-client does not reconnect after a server-side disconnect or a refused handshake.
  socket.on("disconnect", (reason) => {
    setSocketConnected(false);
    if (reason === "io server disconnect") {
      socket.connect();
    }
  });
  socket.on("connect_error", (error) => {
    // The message of a refused handshake is its error code.
    if (error.message === "unauthorized") {
      onUnauthorized();
      return;
    }
    if (error.message === "account_suspended") {
      setSuspended(true);
    }
    setServerReachable(false);
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(
        () => socket.connect(),
        REFUSED_HANDSHAKE_RETRY_DELAY_MS,
      );
    }
  });

  activeSocket = socket;
  socket.connect();

  return () => {
    activeSocket = undefined;
    clearTimeout(retryTimer);
    socket.disconnect();
    setSuspended(false);
  };
}

/** Replaces the connection at once, without waiting for a heartbeat timeout or the backoff delay. */
export function reconnectSocket(): void {
  activeSocket?.disconnect().connect();
}

/**
 * Resolves with the server's acknowledgement, or rejects with an `ApiError`. Events are never
 * buffered. After an `offline` rejection the server may or may not have processed the event.
 */
export async function emitEvent<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): Promise<ClientAcks[Name]> {
  const socket = activeSocket;
  if (!socket?.connected) {
    throw new ApiError(
      "offline",
      `Cannot emit event=${name}: the socket is disconnected`,
    );
  }

  const connectionId = socket.id;
  let acknowledgement: unknown;
  try {
    acknowledgement = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(name, payload);
  } catch {
    // A timeout on a connection that still appears open means that it is half-open.
    if (socket.id === connectionId) {
      reconnectSocket();
    }
    throw new ApiError("offline", `No acknowledgement for event=${name}`);
  }

  if (isErrorResponse(acknowledgement)) {
    const { code, message, ...details } = acknowledgement.error;
    throw new ApiError(code, message, details);
  }
  return acknowledgement as ClientAcks[Name];
}

/** Subscribes across reconnections, also before the socket exists. Returns the unsubscribe function. */
export function subscribeToEvent<Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: ServerEvents[Name]) => void,
): () => void {
  const listener: EventListener = (receivedName, payload) => {
    if (receivedName === name) {
      handler(payload as ServerEvents[Name]);
    }
  };
  eventListeners.add(listener);
  return () => {
    eventListeners.delete(listener);
  };
}
