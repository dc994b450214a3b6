import { StyleSheet, View } from "react-native";

import { Skeleton } from "../../ui/states/Skeleton";
import { SkeletonGroup } from "../../ui/states/SkeletonGroup";
import { radii, spacing } from "../../ui/theme/tokens";

const BUBBLES = [
  { width: 180, height: 40, isOutgoing: false },
  { width: 230, height: 62, isOutgoing: false },
  { width: 200, height: 40, isOutgoing: true },
  { width: 140, height: 40, isOutgoing: false },
  { width: 220, height: 62, isOutgoing: true },
  { width: 120, height: 40, isOutgoing: true },
];

export function TimelineSkeleton({
  isOutgoingOnly = false,
}: {
  isOutgoingOnly?: boolean;
}) {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {BUBBLES.map(({ width, height, isOutgoing }) => (
        <View
          key={width}
          style={(isOutgoing || isOutgoingOnly) && styles.outgoing}
        >
          <Skeleton width={width} height={height} radius={radii.bubble} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    overflow: "hidden",
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  outgoing: { alignSelf: "flex-end" },
});
