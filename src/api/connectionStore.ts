import { create } from "zustand";

interface ConnectionState {
  /** The last attempt to reach our server failed. The device's own network status is not consulted. */
  isOffline: boolean;
  isSocketConnected: boolean;
  /** The server refuses the socket because an operator suspended the account. */
  isSuspended: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOffline: false,
  isSocketConnected: false,
  isSuspended: false,
}));

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}

/** A connected socket proves that the server is reachable, even if one request fails. */
export function setServerReachable(isReachable: boolean): void {
  useConnectionStore.setState((state) => ({
    isOffline: !isReachable && !state.isSocketConnected,
  }));
}

export function setSocketConnected(isSocketConnected: boolean): void {
  useConnectionStore.setState((state) => ({
    isSocketConnected,
    isOffline: state.isOffline && !isSocketConnected,
  }));
}

export function setSuspended(isSuspended: boolean): void {
  useConnectionStore.setState({ isSuspended });
}

/** Calls `listener` each time the socket connects. Returns the unsubscribe function. */
export function subscribeToConnect(listener: () => void): () => void {
  return useConnectionStore.subscribe((state, previousState) => {
    if (state.isSocketConnected && !previousState.isSocketConnected) {
      listener();
    }
  });
}
