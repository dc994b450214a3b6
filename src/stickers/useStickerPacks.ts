import { useQuery } from "@tanstack/react-query";

import { requestApi } from "../api/client";

const STALE_TIME_MS = 10 * 60 * 1000;

export function useStickerPacks() {
  return useQuery({
    queryKey: ["stickerPacks"],
    queryFn: async () => (await requestApi("get", "/sticker-packs")).items,
    staleTime: STALE_TIME_MS,
  });
}
