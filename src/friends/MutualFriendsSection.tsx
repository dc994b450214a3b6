import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import {
  FlatList,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { requestApi } from "../api/client";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { ScalePressable } from "../ui/ScalePressable";
import { SectionLabel } from "../ui/SectionLabel";
import { useIsLargeText } from "../ui/text/useIsLargeText";
import { spacing } from "../ui/theme/tokens";
import { UserText } from "../ui/UserText";
import { RELATIONSHIPS_QUERY_KEY } from "./queryKeys";

interface MutualFriendsSectionProps {
  userId: string;
  style?: StyleProp<ViewStyle>;
}

export function MutualFriendsSection({
  userId,
  style,
}: MutualFriendsSectionProps) {
  const { t } = useTranslation("friends");
  const isLargeText = useIsLargeText();
  const { data: page } = useQuery({
    queryKey: [...RELATIONSHIPS_QUERY_KEY, "mutualFriends", userId],
    queryFn: () =>
      requestApi("get", "/users/{user_id}/mutual-friends", {
        path: { user_id: userId },
      }),
  });

  if (!page?.items.length) {
    return null;
  }
  return (
    <View style={style}>
      <SectionLabel
        title={t("profile.mutualFriendsTitle")}
        style={styles.title}
      />
      <FlatList
        horizontal
        data={page.items}
        renderItem={({ item: friend }) => (
          <ScalePressable
            onPress={() => router.push(`/users/${friend.id}`)}
            style={[styles.item, isLargeText && styles.wideItem]}
          >
            <UserAvatar
              userId={friend.id}
              photoUrl={friend.avatarUrl}
              size={52}
              style={styles.avatar}
            />
            <UserText
              text={friend.displayName}
              variant="caption"
              align="center"
              numberOfLines={1}
            />
          </ScalePressable>
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.gutter, paddingBottom: 10 },
  list: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  item: { width: 80, gap: spacing.xs },
  wideItem: { width: 144 },
  avatar: { alignSelf: "center" },
});
