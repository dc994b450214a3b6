import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ScalePressable } from "../../ui/ScalePressable";
import { Skeleton } from "../../ui/states/Skeleton";
import { SkeletonGroup } from "../../ui/states/SkeletonGroup";
import { radii, spacing } from "../../ui/theme/tokens";
import { MediaBadge } from "../MediaBadge";
import { MediaThumbnail } from "../MediaImage";
import type { ServerMedia } from "../types";
import { openMediaViewer } from "../viewer/mediaViewerStore";

export const GRID_COLUMN_COUNT = 3;

const SKELETON_TILE_INDEXES = Array.from(
  { length: 4 * GRID_COLUMN_COUNT },
  (_value, index) => index,
);

export function MediaTile({ media }: { media: ServerMedia }) {
  const { t } = useTranslation("media");
  return (
    <ScalePressable
      aria-label={t("open", { name: t(`kinds.${media.kind}`) })}
      onPress={() => openMediaViewer(media)}
      style={styles.tile}
    >
      <MediaThumbnail media={media} shouldDownload />
      <MediaBadge media={media} hasSize={false} />
    </ScalePressable>
  );
}

export function MediaGridSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {SKELETON_TILE_INDEXES.map((tileIndex) => (
        <View key={tileIndex} style={styles.skeletonTile}>
          <Skeleton height={115} radius={radii.field} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    margin: spacing.xxs,
    overflow: "hidden",
    borderRadius: radii.field,
  },
  skeleton: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.gutter,
  },
  skeletonTile: { width: "33.3%", padding: spacing.xxs },
});
