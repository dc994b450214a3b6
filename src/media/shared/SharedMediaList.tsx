import { VirtualList } from "../../ui/VirtualList";
import { router } from "expo-router";
import { FilesIcon } from "phosphor-react-native/src/icons/Files";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { QueryPlaceholder } from "../../connection/QueryPlaceholder";
import { RequestErrorBanner } from "../../connection/RequestErrorBanner";
import { SectionLabel } from "../../ui/SectionLabel";
import { Spinner } from "../../ui/Spinner";
import { EmptyState } from "../../ui/states/EmptyState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { FileCard } from "../FileCard";
import {
  DEFAULT_MEDIA_HOST,
  type MediaHost,
  MediaHostContext,
} from "../MediaHostContext";
import type { MediaItem } from "../MediaItem";
import { openMediaViewer } from "../viewer/mediaViewerStore";
import {
  buildSharedMediaRows,
  type SharedMediaRow,
} from "./buildSharedMediaRows";
import {
  GRID_COLUMN_COUNT,
  MediaGridRow,
  MediaGridSkeleton,
} from "./MediaGridRow";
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

  function openItem({ id }: MediaItem) {
    openMediaViewer({
      items: query.data ?? [],
      initialItemId: id,
      conversationId,
    });
  }

  function renderRow({ item: row }: { item: SharedMediaRow }) {
    if (row.type === "heading") {
      return <SectionLabel title={row.title} style={styles.heading} />;
    }
    if (isGrid) {
      return <MediaGridRow items={row.items} onPressItem={openItem} />;
    }
    return (
      <>
        {row.items.map(({ id, media }) => (
          <FileCard key={id} media={media} style={styles.file} />
        ))}
      </>
    );
  }

  if (!query.data) {
    return (
      <QueryPlaceholder
        error={query.error}
        onRetry={query.refetch}
        skeleton={isGrid ? <MediaGridSkeleton /> : <ListSkeleton />}
      />
    );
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
      <VirtualList
        data={buildSharedMediaRows(query.data, isGrid ? GRID_COLUMN_COUNT : 1)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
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
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  file: { paddingVertical: 10 },
  footer: { paddingTop: spacing.md },
});
