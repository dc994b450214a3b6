import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { FilesIcon } from "phosphor-react-native/src/icons/Files";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getErrorMessage } from "../../api/getErrorMessage";
import { RequestErrorBanner } from "../../connection/RequestErrorBanner";
import { Spinner } from "../../ui/Spinner";
import { EmptyState } from "../../ui/states/EmptyState";
import { ErrorState } from "../../ui/states/ErrorState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { FileCard } from "../FileCard";
import {
  DEFAULT_MEDIA_HOST,
  type MediaHost,
  MediaHostContext,
} from "../MediaHostContext";
import { GRID_COLUMN_COUNT, MediaGridSkeleton, MediaTile } from "./MediaTile";
import { type SharedMediaCategory, useSharedMedia } from "./useSharedMedia";

const LIST_MEDIA_HOST: MediaHost = {
  ...DEFAULT_MEDIA_HOST,
  autoDownload: "never",
};

interface SharedMediaListProps {
  conversationId: string;
  category: SharedMediaCategory;
}

export function SharedMediaList({
  conversationId,
  category,
}: SharedMediaListProps) {
  const { t } = useTranslation("media");
  const bottomInset = useBottomInset();
  const query = useSharedMedia(conversationId, category);
  const isGrid = category === "visual";

  if (!query.data && query.error) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (!query.data) {
    return isGrid ? <MediaGridSkeleton /> : <ListSkeleton />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={isGrid ? ImagesIcon : FilesIcon}
        title={t(`shared.${category}.emptyTitle`)}
        message={t(`shared.${category}.emptyMessage`)}
        secondaryAction={{
          label: t("shared.openChat"),
          onPress: () => router.dismissTo(`/conversations/${conversationId}`),
        }}
      />
    );
  }
  return (
    <MediaHostContext value={LIST_MEDIA_HOST}>
      <FlashList
        data={query.data}
        numColumns={isGrid ? GRID_COLUMN_COUNT : 1}
        keyExtractor={(item) => item.messageId}
        renderItem={({ item }) =>
          isGrid ? (
            <MediaTile media={item.media} />
          ) : (
            <FileCard media={item.media} style={styles.file} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={query.loadNextPage}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <Spinner />
          ) : (
            <RequestErrorBanner
              error={query.isFetchNextPageError ? query.error : null}
              onRetry={query.loadNextPage}
            />
          )
        }
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={{
          paddingHorizontal: spacing.gutter,
          paddingBottom: bottomInset,
        }}
      />
    </MediaHostContext>
  );
}

const styles = StyleSheet.create({
  file: { paddingVertical: 10 },
  footer: { paddingTop: spacing.md },
});
