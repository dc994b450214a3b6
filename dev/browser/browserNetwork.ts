import type { Network } from "../../src/services/Network";

export const browserNetwork: Network = {
  getType: () => (navigator.onLine ? "wifi" : "none"),
  subscribe(listener) {
    const notifyListener = () => listener(browserNetwork.getType());
    window.addEventListener("online", notifyListener);
    window.addEventListener("offline", notifyListener);
    return () => {
      window.removeEventListener("online", notifyListener);
      window.removeEventListener("offline", notifyListener);
    };
  },
};
