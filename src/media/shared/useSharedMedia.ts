import { requestApi } from "../../api/client";
import { usePagedQuery } from "../../api/usePagedQuery";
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
  return usePagedQuery<SharedMediaItem>(
    ["sharedMedia", conversationId, category],
    async (cursor) => {
      const page = await requestApi(
        "get",
        "/conversations/{conversation_id}/media",
        {
          path: { conversation_id: conversationId },
          query: {
            category,
            beforeSequence: cursor ? Number(cursor) : undefined,
          },
        },
      );
      const items = page.items.flatMap(({ id, media }) =>
        media ? [{ messageId: id, media }] : [],
      );
      return { ...page, items };
    },
  );
}
