import { requestApi } from "../api/client";
import { subscribeToConnect, useConnectionStore } from "../api/connectionStore";
import {
  connectSocket,
  reconnectSocket,
  subscribeToEvent,
} from "../api/socket";
import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import { endSession, updateSession } from "./session";
import { getSession } from "./sessionStore";

/** The session task that keeps the socket connected and the user's own record current. */
export function startConnection(services: Services): () => void {
  return combineCleanups([
    subscribeToConnect(refreshCurrentUser),
    subscribeToEvent("account:changed", refreshCurrentUser),
    // The open connection is bound to the previous network interface.
    services.network.subscribe(reconnectSocket),
    services.appLifecycle.subscribe((isForeground) => {
      if (isForeground && !useConnectionStore.getState().isSocketConnected) {
        reconnectSocket();
      }
    }),
    connectSocket({
      serverUrl: services.serverUrl,
      token: getSession().token,
      onUnauthorized: () => void endSession(services),
    }),
  ]);
}

function refreshCurrentUser(): void {
  requestApi("get", "/me")
    .then((user) => updateSession({ user }))
    // The stored record remains in use until the next connection.
    .catch(() => undefined);
}
