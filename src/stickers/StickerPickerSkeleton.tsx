import { StyleSheet, View } from "react-native";

import { Skeleton } from "../ui/states/Skeleton";
import { SkeletonGroup } from "../ui/states/SkeletonGroup";
import { MIN_TOUCH_SIZE, radii, spacing } from "../ui/theme/tokens";

const CELL_COUNT = 12;
const CELL_HEIGHT = 64;

export function StickerPickerSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={96} height={MIN_TOUCH_SIZE} radius={radii.pill} />
      <View style={styles.grid}>
        {Array.from({ length: CELL_COUNT }, (_value, index) => (
          <View key={index} style={styles.cell}>
            <Skeleton height={CELL_HEIGHT} radius={radii.card} />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xs, padding: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "25%", padding: 6 },
});
