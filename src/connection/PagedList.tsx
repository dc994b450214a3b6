import type { FlashListProps } from "@shopify/flash-list";
import { VirtualList } from "../ui/VirtualList";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { usePagedQuery } from "../api/usePagedQuery";
import { Spinner } from "../ui/Spinner";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";
import { useScrollToTopRef } from "../ui/useScrollToTopRef";
import { QueryPlaceholder } from "./QueryPlaceholder";
import { RequestErrorBanner } from "./RequestErrorBanner";

type PagedQuery = ReturnType<typeof usePagedQuery<unknown>>;

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  "contentContainerStyle" | "keyExtractor" | "numColumns" | "renderItem"
> {
  query: PagedQuery;
  /** `query.data`, or rows derived from it. */
  items: Item[] | undefined;
  skeleton: ReactElement;
  emptyState: ReactElement;
}

/** Shows every state of a `usePagedQuery`, and loads the next page at the end of the list. */
export function PagedList<Item>({
  query,
  items,
  skeleton,
  emptyState,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>) {
  const bottomInset = useBottomInset();
  const listRef = useScrollToTopRef<Item>();

  if (!items) {
    return (
      <QueryPlaceholder
        error={query.error}
        onRetry={query.refetch}
        skeleton={skeleton}
      />
    );
  }
  if (items.length === 0) {
    return emptyState;
  }
  return (
    <VirtualList
      {...listProps}
      ref={listRef}
      data={items}
      onEndReached={query.loadNextPage}
      ListFooterComponent={<NextPageStatus query={query} />}
      // Anchoring would leave a new first item above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[
        { paddingBottom: bottomInset },
        contentContainerStyle,
      ]}
    />
  );
}

/** The footer of a paged list: a spinner while the next page loads, or its error with Retry. */
export function NextPageStatus({ query }: { query: PagedQuery }) {
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) {
    return null;
  }
  return (
    <View style={styles.status}>
      {query.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <RequestErrorBanner error={query.error} onRetry={query.loadNextPage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
