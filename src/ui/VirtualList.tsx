import {
  // eslint-disable-next-line no-restricted-imports -- Every other list uses this one.
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { ComponentProps, Ref } from "react";
import { type LayoutChangeEvent, View } from "react-native";

const STALE_LAYOUT_ERROR_TEXT = "not enough layouts";

interface VirtualListProps<Item> extends Omit<
  FlashListProps<Item>,
  "CellRendererComponent"
> {
  ref?: Ref<FlashListRef<Item>>;
}

export function VirtualList<Item>(props: VirtualListProps<Item>) {
  return <FlashList {...props} CellRendererComponent={Cell} />;
}

/** FlashList 2.3 throws, which would crash the app, when a removed row's layout event arrives late. */
function Cell({ onLayout, ...viewProps }: ComponentProps<typeof View>) {
  function handleLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes(STALE_LAYOUT_ERROR_TEXT)) {
        throw error;
      }
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
