/* eslint-disable @typescript-eslint/no-require-imports -- Each platform's modules throw when the other platform evaluates them. */

// socket.io-client reads the WebSocket global when it loads, so this import comes first.
import "./fakes/offlineWebSocket";

if (process.env.EXPO_OS === "web") {
  require("./browser/registerBrowserApp");
} else {
  require("./phone/registerPhoneApp");
}
