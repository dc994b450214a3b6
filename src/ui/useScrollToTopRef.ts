import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type RefObject, useRef } from "react";

/** Returns the ref for a list that scrolls to the top when its active tab is pressed. */
export function useScrollToTopRef<
  Item,
>(): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return listRef;
}
