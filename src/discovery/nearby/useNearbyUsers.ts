import { useQuery } from "@tanstack/react-query";

import { requestApi } from "../../api/client";
import { useConnectionStore } from "../../api/connectionStore";
import type { Schemas } from "../../api/types";
import { RELATIONSHIPS_QUERY_KEY } from "../../friends/queryKeys";
import { useServices } from "../../services/useServices";
import { shareLocation } from "./locationSharing";

export const NEARBY_QUERY_KEY = [...RELATIONSHIPS_QUERY_KEY, "nearby"];

export interface NearbyResult {
  ownGeohash: string;
  items: Schemas["NearbyUser"][];
}

export function useNearbyUsers() {
  const { geolocation } = useServices();
  const isConnecting = useConnectionStore(
    (state) => !state.isSocketConnected && !state.isOffline,
  );

  return useQuery({
    queryKey: NEARBY_QUERY_KEY,
    async queryFn(): Promise<NearbyResult> {
      const ownGeohash = await shareLocation(geolocation);
      const { items } = await requestApi("get", "/nearby");
      return { ownGeohash, items };
    },
    enabled: !isConnecting,
  });
}
