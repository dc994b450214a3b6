import { isOfflineSimulated } from "../devSettingsStore";

/** While offline is simulated, Socket.IO connects to a path that the server rejects. Metro's sockets are unaffected. */
globalThis.WebSocket = new Proxy(WebSocket, {
  construct(DeviceWebSocket, [url, ...options]: [string, ...unknown[]]) {
    const effectiveUrl = isOfflineSimulated()
      ? String(url).replace("/socket.io/", "/dev/offline/")
      : url;
    return Reflect.construct(DeviceWebSocket, [effectiveUrl, ...options]);
  },
});
