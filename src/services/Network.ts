export type NetworkType = "wifi" | "cellular" | "none" | "unknown";

/** The device's network interface. For whether the server is reachable, see `useIsOffline`. */
export interface Network {
  getType(): NetworkType;
  /** Calls `listener` when the type changes. Returns the unsubscribe function. */
  subscribe(listener: (type: NetworkType) => void): () => void;
}
