import { requestApi } from "../../api/client";
import type { Page } from "../../api/fetchAllPages";
import { queryClient } from "../../api/queryClient";
import { usePagedQuery } from "../../api/usePagedQuery";
import { type MediaItem, toMediaItems } from "../MediaItem";

const QUERY_KEY_PREFIX = "sharedMediaItems";

export const SHARED_MEDIA_CATEGORIES = ["visual", "files"] as const;

export type SharedMediaCategory = (typeof SHARED_MEDIA_CATEGORIES)[number];

export async function fetchSharedMedia(
  conversationId: string,
  category: SharedMediaCategory,
  beforeSequence: number | undefined,
): Promise<Page<MediaItem>> {
  const page = await requestApi(
    "get",
    "/conversations/{conversation_id}/media",
    {
      path: { conversation_id: conversationId },
      query: { category, beforeSequence },
    },
  );
  return { ...page, items: toMediaItems(page.items) };
}

export function useSharedMedia(
  conversationId: string,
  category: SharedMediaCategory,
) {
  return usePagedQuery([QUERY_KEY_PREFIX, conversationId, category], (cursor) =>
    fetchSharedMedia(
      conversationId,
      category,
      cursor ? Number(cursor) : undefined,
    ),
  );
}

/** Empties the cached lists, which would otherwise keep a deleted message's caption and file name. */
export function resetSharedMedia(): void {
  void queryClient.resetQueries({ queryKey: [QUERY_KEY_PREFIX] });
}
