import { StyleSheet, View } from "react-native";

import { ListSkeleton } from "../ui/states/ListSkeleton";
import { Skeleton } from "../ui/states/Skeleton";
import { radii, spacing } from "../ui/theme/tokens";

/** Includes the search field and a section label, so that the rows keep their position once loaded. */
export function ContactListSkeleton() {
  return (
    <>
      <View style={styles.header}>
        <Skeleton height={46} radius={radii.field} />
        <Skeleton width={104} height={14} />
      </View>
      <ListSkeleton avatarSize={48} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
