import { AxiosError } from "axios";
import { createStore } from "zustand";

import { httpClient } from "../../src/api/client";
import type { Network, NetworkType } from "../../src/services/Network";
import { isOfflineSimulated, useDevSettingsStore } from "../devSettingsStore";

/** Reports the dev menu's network type, and fails every request while that type is `none`. */
export function createFakeNetwork(deviceNetwork: Network): Network {
  function getType(): NetworkType {
    const { networkType } = useDevSettingsStore.getState();
    return networkType === "device" ? deviceNetwork.getType() : networkType;
  }

  const typeStore = createStore(getType);
  const updateType = () => typeStore.setState(getType());
  deviceNetwork.subscribe(updateType);
  useDevSettingsStore.subscribe(updateType);

  httpClient.interceptors.request.use((config) => {
    if (isOfflineSimulated()) {
      throw new AxiosError("Offline is simulated", AxiosError.ERR_NETWORK);
    }
    return config;
  });

  return { getType, subscribe: typeStore.subscribe };
}
