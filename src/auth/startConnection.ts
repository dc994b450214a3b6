import { requestApi } from "../api/client";
import { subscribeToConnect, useConnectionStore } from "../api/connectionStore";
import { connectSocket, reconnectSocket } from "../api/socket";
import type { Services } from "../services/Services";
import { updateSession } from "./session";
import { getSession } from "./sessionStore";

/** The session task that keeps the socket connected and the user's own record current. */
export function startConnection({
  serverUrl,
  network,
  appLifecycle,
}: Services): () => void {
  const cleanupFunctions = [
    subscribeToConnect(refreshCurrentUser),
    // The open connection is bound to the previous network interface.
    network.subscribe(reconnectSocket),
    appLifecycle.subscribe((isForeground) => {
      if (isForeground && !useConnectionStore.getState().isSocketConnected) {
        reconnectSocket();
      }
    }),
    // If the token was revoked, the request gets a 401, which ends the session.
    connectSocket({
      serverUrl,
      token: getSession().token,
      onHandshakeRefused: refreshCurrentUser,
    }),
  ];
  return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
}

function refreshCurrentUser(): void {
  requestApi("get", "/me")
    .then((user) => updateSession({ user }))
    // The stored record remains in use until the next connection.
    .catch(() => undefined);
}
