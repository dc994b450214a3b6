import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../theme/tokens";
import { Skeleton } from "./Skeleton";
import { SkeletonGroup } from "./SkeletonGroup";

interface ListSkeletonProps {
  rowCount?: number;
  avatarSize?: number;
}

export function ListSkeleton({
  rowCount = 8,
  avatarSize = 52,
}: ListSkeletonProps) {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}
        >
          <Skeleton
            width={avatarSize}
            height={avatarSize}
            radius={radii.pill}
          />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? "42%" : "55%"} height={14} />
            <Skeleton width={index % 3 === 0 ? "82%" : "68%"} height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: "hidden" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 10 },
});
