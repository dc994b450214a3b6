import { StyleSheet, View } from "react-native";

import { Skeleton } from "../../ui/states/Skeleton";
import { SkeletonGroup } from "../../ui/states/SkeletonGroup";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/theme/tokens";
import { PostListSkeleton } from "../posts/PostListSkeleton";

export function ChannelSkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <View style={styles.profile}>
        <Skeleton width={88} height={88} radius={radii.bubble} />
        <Skeleton width="45%" height={24} />
        <Skeleton width="22%" height={12} />
        <Skeleton width="85%" height={14} style={styles.section} />
        <Skeleton width="60%" height={14} />
        <Skeleton width="50%" height={12} style={styles.section} />
        <Skeleton
          height={MIN_TOUCH_SIZE}
          radius={radii.pill}
          style={styles.section}
        />
      </View>
      <PostListSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: "hidden" },
  profile: {
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  section: { marginTop: spacing.sm },
});
