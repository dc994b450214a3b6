import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useTrendingPosts } from "../../channels/data/postQueries";
import { RequestErrorBanner } from "../../connection/RequestErrorBanner";
import { SectionLabel } from "../../ui/SectionLabel";
import { spacing } from "../../ui/theme/tokens";
import { EmptyRecommendations } from "./EmptyRecommendations";
import {
  RecommendationCard,
  RecommendationSkeleton,
} from "./RecommendationCard";
import type { useRecommendations } from "./useRecommendations";

const SKELETON_CARD_COUNT = 3;

interface RecommendedSectionProps {
  query: ReturnType<typeof useRecommendations>;
}

export function RecommendedSection({ query }: RecommendedSectionProps) {
  const { t } = useTranslation("discovery");
  const postQuery = useTrendingPosts();

  // The feed already shows an error, whose Retry also refetches `query`.
  if (query.isLoadingError && postQuery.isLoadingError) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionLabel title={t("recommended.title")} style={styles.inset} />
      <RecommendationList query={query} />
    </View>
  );
}

function RecommendationList({ query }: RecommendedSectionProps) {
  const { data: recommendations, error, refetch } = query;

  if (!recommendations && error) {
    return (
      <View style={styles.inset}>
        <RequestErrorBanner error={error} onRetry={() => void refetch()} />
      </View>
    );
  }
  if (recommendations?.length === 0) {
    return <EmptyRecommendations />;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.cards}
    >
      {recommendations
        ? recommendations.map((item) => (
            <RecommendationCard key={item.user.id} {...item} />
          ))
        : Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
            <RecommendationSkeleton key={index} />
          ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  inset: { marginHorizontal: spacing.gutter },
  cards: { gap: 10, paddingHorizontal: spacing.gutter },
});
