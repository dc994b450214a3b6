import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { ScalePressable } from "../../ui/ScalePressable";
import { Skeleton } from "../../ui/states/Skeleton";
import { SkeletonGroup } from "../../ui/states/SkeletonGroup";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { MediaBadge } from "../MediaBadge";
import type { MediaItem } from "../MediaItem";
import { MediaThumbnail } from "../MediaThumbnail";

export const GRID_COLUMN_COUNT = 3;
const GAP = spacing.xs;
const SKELETON_TILE_COUNT = 4 * GRID_COLUMN_COUNT;

function useTileSize(): number {
  const gridWidth = useSafeAreaFrame().width - 2 * spacing.gutter;
  return Math.floor((gridWidth + GAP) / GRID_COLUMN_COUNT - GAP);
}

interface MediaGridRowProps {
  items: MediaItem[];
  onPressItem: (item: MediaItem) => void;
}

export function MediaGridRow({ items, onPressItem }: MediaGridRowProps) {
  const { t } = useTranslation("media");
  const styles = useStyles();
  const size = useTileSize();

  return (
    <View style={styles.row}>
      {items.map((item) => (
        <ScalePressable
          key={item.id}
          aria-label={t("open", { name: t(`kinds.${item.media.kind}`) })}
          onPress={() => onPressItem(item)}
          style={[styles.tile, { width: size, height: size }]}
        >
          <MediaThumbnail media={item.media} shouldDownload />
          <MediaBadge media={item.media} hasSize={false} />
        </ScalePressable>
      ))}
    </View>
  );
}

export function MediaGridSkeleton() {
  const styles = useStyles();
  const size = useTileSize();

  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={96} height={14} />
      <View style={[styles.row, styles.skeletonTiles]}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_value, index) => (
          <Skeleton
            key={index}
            width={size}
            height={size}
            radius={radii.field}
          />
        ))}
      </View>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: GAP, paddingBottom: GAP },
  tile: {
    overflow: "hidden",
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
  skeleton: { gap: 10, paddingTop: 14, paddingHorizontal: spacing.gutter },
  skeletonTiles: { flexWrap: "wrap" },
}));
