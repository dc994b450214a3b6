import {
  addEventListener,
  configure,
  NetInfoStateType,
} from "@react-native-community/netinfo";
import { createStore } from "zustand";

import type { Network, NetworkType } from "../Network";

const NETWORK_TYPES: Partial<Record<NetInfoStateType, NetworkType>> = {
  [NetInfoStateType.wifi]: "wifi",
  [NetInfoStateType.ethernet]: "wifi",
  [NetInfoStateType.cellular]: "cellular",
  [NetInfoStateType.none]: "none",
};

export function createNativeNetwork(): Network {
  // NetInfo's reachability probe contacts a third party, and the app does not use its result.
  configure({ reachabilityShouldRun: () => false });

  const typeStore = createStore<NetworkType>(() => "unknown");
  addEventListener(({ type }) =>
    typeStore.setState(NETWORK_TYPES[type] ?? "unknown"),
  );
  return { getType: typeStore.getState, subscribe: typeStore.subscribe };
}
