import type { FlashListRef } from "@shopify/flash-list";
import { VirtualList } from "../../ui/VirtualList";
import { useScrollToTop } from "expo-router";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NextPageStatus } from "../../connection/PagedList";
import { QueryPlaceholder } from "../../connection/QueryPlaceholder";
import { Button } from "../../ui/Button";
import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import type { PostQuery } from "../data/postQueries";
import type { Post } from "../data/types";
import { PostCard } from "./PostCard";
import { PostListSkeleton } from "./PostListSkeleton";
import { useDeferredPosts } from "./useDeferredPosts";

const NO_POSTS: Post[] = [];

interface PostListProps {
  query: PostQuery;
  header: ReactElement | null;
  emptyState: ReactElement | null;
  /** Ordered by rank rather than time, so no post is new. */
  isRanked?: boolean;
  /** Refreshes the data of `header` when the user pulls the list. */
  onRefresh: () => Promise<unknown>;
}

function renderPost({ item }: { item: Post }) {
  return <PostCard post={item} />;
}

export function PostList({
  query,
  header,
  emptyState,
  isRanked = false,
  onRefresh,
}: PostListProps) {
  const { t } = useTranslation("channels");
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const {
    visiblePosts,
    deferredCount,
    isDeferring,
    handleScrollOffset,
    showDeferredPosts,
  } = useDeferredPosts(query.data ?? NO_POSTS);

  async function refreshList() {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), onRefresh()]);
    showDeferredPosts();
    setIsRefreshing(false);
  }

  function scrollToNewPosts() {
    showDeferredPosts();
    listRef.current?.scrollToTop({ animated: false });
  }

  function renderEmptyList() {
    if (query.data) {
      return emptyState;
    }
    return (
      <QueryPlaceholder
        error={query.error}
        onRetry={refreshList}
        skeleton={<PostListSkeleton />}
      />
    );
  }

  return (
    <View style={styles.container}>
      <VirtualList
        ref={listRef}
        aria-label={t("post.listLabel")}
        data={visiblePosts}
        keyExtractor={(post) => post.id}
        renderItem={renderPost}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={<NextPageStatus query={query} />}
        contentContainerStyle={{ paddingBottom: bottomInset }}
        maintainVisibleContentPosition={{ disabled: !isDeferring }}
        onEndReached={query.loadNextPage}
        onEndReachedThreshold={2}
        onScroll={
          isRanked
            ? undefined
            : (event) => handleScrollOffset(event.nativeEvent.contentOffset.y)
        }
        onRefresh={() => void refreshList()}
        refreshing={isRefreshing}
      />
      {deferredCount > 0 && (
        <Button
          icon={ArrowUpIcon}
          label={t("post.newCount", { count: deferredCount })}
          size="small"
          onPress={scrollToNewPosts}
          style={styles.newPostsButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  newPostsButton: {
    position: "absolute",
    top: spacing.xs,
    alignSelf: "center",
  },
});
