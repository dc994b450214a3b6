import { StyleSheet } from "react-native";

import { Skeleton } from "../ui/states/Skeleton";
import { SkeletonGroup } from "../ui/states/SkeletonGroup";
import { radii, spacing } from "../ui/theme/tokens";
import { PROFILE_CARD_HEIGHT } from "./UserProfileCard";

interface UserProfileSkeletonProps {
  /** The height of the section between the profile card and the options. */
  controlsHeight: number;
}

export function UserProfileSkeleton({
  controlsHeight,
}: UserProfileSkeletonProps) {
  return (
    <SkeletonGroup style={styles.content}>
      <Skeleton height={PROFILE_CARD_HEIGHT} radius={radii.sheet} />
      <Skeleton height={controlsHeight} radius={radii.card} />
      <Skeleton height={106} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
