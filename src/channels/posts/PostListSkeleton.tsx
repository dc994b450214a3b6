import { StyleSheet, View } from "react-native";

import { Card } from "../../ui/Card";
import { Skeleton } from "../../ui/states/Skeleton";
import { SkeletonGroup } from "../../ui/states/SkeletonGroup";
import { radii, spacing } from "../../ui/theme/tokens";

const CARD_COUNT = 2;

export function PostListSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.header}>
            <Skeleton width={40} height={40} radius={radii.field} />
            <Skeleton width="40%" height={14} />
          </View>
          <Skeleton height={12} />
          <Skeleton width="70%" height={12} />
          <Skeleton height={150} radius={radii.field} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
