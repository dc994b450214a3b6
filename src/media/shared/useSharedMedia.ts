import { useInfiniteQuery } from "@tanstack/react-query";

import { requestApi } from "../../api/client";
import type { ServerMedia } from "../types";

export const SHARED_MEDIA_CATEGORIES = ["visual", "files"] as const;

export type SharedMediaCategory = (typeof SHARED_MEDIA_CATEGORIES)[number];

export interface SharedMediaItem {
  messageId: string;
  media: ServerMedia;
}

export function useSharedMedia(
  conversationId: string,
  category: SharedMediaCategory,
) {
  return useInfiniteQuery({
    queryKey: ["sharedMedia", conversationId, category],
    queryFn: ({ pageParam: cursor }) =>
      requestApi("get", "/conversations/{conversation_id}/media", {
        path: { conversation_id: conversationId },
        query: {
          category,
          beforeSequence: cursor ? Number(cursor) : undefined,
        },
      }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }): SharedMediaItem[] =>
      pages
        .flatMap((page) => page.items)
        .flatMap(({ id, media }) => (media ? [{ messageId: id, media }] : [])),
  });
}
