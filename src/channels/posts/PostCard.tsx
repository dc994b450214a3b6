import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { ShareFatIcon } from "phosphor-react-native/src/icons/ShareFat";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDayLabel, formatTime } from "../../i18n/formatting";
import { useCurrentDay } from "../../i18n/useCurrentDay";
import { createChannelLink } from "../../links/appLinks";
import { shareText } from "../../links/shareText";
import { MediaPreview } from "../../media/MediaPreview";
import { useServices } from "../../services/useServices";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import { ChannelPhoto } from "../ChannelPhoto";
import type { Post } from "../data/types";
import { openChannel } from "../openChannel";
import { LikeButton } from "./LikeButton";
import { PostBody } from "./PostBody";
import { showPostMenu } from "./showPostMenu";

export const PostCard = memo(function PostCard({ post }: { post: Post }) {
  const { t } = useTranslation("channels");
  const { serverUrl } = useServices();
  // Renders again at midnight, when "Today" becomes "Yesterday".
  useCurrentDay();
  const { channel, createdAt } = post;
  const channelLink = createChannelLink(channel.slug, serverUrl);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ScalePressable
          accessibilityRole="link"
          onPress={() => openChannel(channel)}
          style={styles.author}
        >
          <ChannelPhoto channel={channel} size={40} />
          <View style={styles.titles}>
            <UserText
              text={channel.name}
              variant="bodyStrong"
              numberOfLines={1}
            />
            <Text variant="caption" tone="muted">
              {t(post.editedAt ? "post.editedTimestamp" : "post.timestamp", {
                day: formatDayLabel(createdAt),
                time: formatTime(createdAt),
              })}
            </Text>
          </View>
        </ScalePressable>
        <IconButton
          icon={DotsThreeIcon}
          label={t("post.options")}
          weight="bold"
          isMuted
          onPress={() => showPostMenu(post, channelLink)}
        />
      </View>
      {post.body !== "" && <PostBody post={post} />}
      {post.media && <MediaPreview media={post.media} style={styles.media} />}
      <View style={[styles.row, styles.footer]}>
        <LikeButton post={post} />
        <IconButton
          icon={ShareFatIcon}
          label={t("post.share")}
          isMuted
          isDirectional
          onPress={() =>
            shareText(`${post.body || channel.name}\n\n${channelLink}`)
          }
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  // The negative margin aligns the icons, rather than their touch targets, with the content.
  row: { flexDirection: "row", alignItems: "center", marginEnd: -10 },
  footer: { justifyContent: "space-between", marginTop: -spacing.xs },
  author: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  media: { borderRadius: radii.field },
  titles: { flex: 1 },
});
