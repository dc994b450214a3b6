import type { ListRenderItemInfo } from "@shopify/flash-list";
import { VirtualList } from "../../ui/VirtualList";
import type { ReactElement } from "react";

import { closeSwipeableRow } from "../../ui/swipe/SwipeableRow";
import { useBottomInset } from "../../ui/useBottomInset";
import { useScrollToTopRef } from "../../ui/useScrollToTopRef";
import { ConversationRow } from "./ConversationRow";
import type { ListItem } from "./mergeListRows";

interface ConversationRowsProps {
  items: ListItem[];
  header?: ReactElement;
}

function renderItem({ item }: ListRenderItemInfo<ListItem>) {
  return "element" in item ? (
    item.element
  ) : (
    <ConversationRow conversation={item} />
  );
}

export function ConversationRows({ items, header }: ConversationRowsProps) {
  const bottomInset = useBottomInset();
  const listRef = useScrollToTopRef<ListItem>();
  return (
    <VirtualList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => ("element" in item ? item.key : item.id)}
      getItemType={(item) => ("element" in item ? "extra" : "conversation")}
      ListHeaderComponent={header}
      // A conversation that moves to the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={closeSwipeableRow}
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}
