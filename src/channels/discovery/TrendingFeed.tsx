import { router } from "expo-router";
import { TrendUpIcon } from "phosphor-react-native/src/icons/TrendUp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useRefetchOnFocus } from "../../connection/useRefetchOnFocus";
import { SectionLabel } from "../../ui/SectionLabel";
import { EmptyState } from "../../ui/states/EmptyState";
import { spacing } from "../../ui/theme/tokens";
import { useTrendingChannels } from "../data/channelQueries";
import { useTrendingPosts } from "../data/postQueries";
import { PostList } from "../posts/PostList";
import { ChannelSection } from "./ChannelSection";

interface TrendingFeedProps {
  /** Sections that scroll with the feed, above the trending channels. */
  header: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function TrendingFeed({ header, onRefresh }: TrendingFeedProps) {
  const { t } = useTranslation("channels");
  const channelQuery = useTrendingChannels();
  const postQuery = useTrendingPosts();
  useRefetchOnFocus(channelQuery);

  return (
    <PostList
      isRanked
      query={postQuery}
      header={
        <View style={styles.header}>
          {header}
          <ChannelSection
            title={t("trending.channels")}
            channels={channelQuery.data}
            isLoading={channelQuery.isPending}
            initialRowCount={3}
          />
          {postQuery.data?.length !== 0 && (
            <SectionLabel
              title={t("trending.posts")}
              style={styles.postsTitle}
            />
          )}
        </View>
      }
      emptyState={
        channelQuery.data?.length === 0 ? (
          <EmptyState
            icon={TrendUpIcon}
            title={t("trending.emptyTitle")}
            message={t("trending.emptyMessage")}
            secondaryAction={{
              label: t("empty.create"),
              onPress: () => router.navigate("/new-channel"),
            }}
          />
        ) : null
      }
      onRefresh={() => Promise.all([channelQuery.refetch(), onRefresh?.()])}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl },
  postsTitle: { paddingHorizontal: spacing.gutter, paddingBottom: 10 },
});
