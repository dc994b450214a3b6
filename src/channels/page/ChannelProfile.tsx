import { router } from "expo-router";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../../auth/sessionStore";
import { LinkedText } from "../../messages/text/LinkedText";
import { Button } from "../../ui/Button";
import { copyText } from "../../messages/text/copyText";
import { Icon } from "../../ui/Icon";
import { LtrText } from "../../ui/LtrText";
import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_SIZE, spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import { ChannelPhoto } from "../ChannelPhoto";
import type { Channel } from "../data/types";
import { FollowButton } from "../FollowButton";
import { MuteButton } from "./MuteButton";

function ChannelActions({ channel }: { channel: Channel }) {
  const { t } = useTranslation("channels");
  const user = useCurrentUser();

  if (channel.ownerId !== user.id) {
    return (
      <View style={styles.actions}>
        <FollowButton channel={channel} isPrimary style={styles.action} />
        {channel.isFollowing && (
          <MuteButton channel={channel} style={styles.action} />
        )}
      </View>
    );
  }
  return (
    <View style={styles.actions}>
      <Button
        icon={PlusIcon}
        label={t("post.new")}
        size="medium"
        onPress={() => router.navigate(`/c/${channel.slug}/post`)}
        style={styles.action}
      />
      <Button
        icon={PencilSimpleIcon}
        label={t("form.editTitle")}
        variant="soft"
        hue="neutral"
        size="medium"
        onPress={() => router.navigate(`/c/${channel.slug}/edit`)}
        style={styles.action}
      />
    </View>
  );
}

export function ChannelProfile({
  channel,
  link,
}: {
  channel: Channel;
  link: string;
}) {
  const { t } = useTranslation("channels");
  return (
    <View style={styles.profile}>
      <View style={styles.identity}>
        <ChannelPhoto channel={channel} size={88} />
        <View style={styles.titles}>
          <UserText
            role="heading"
            text={channel.name}
            variant="heading"
            align="center"
          />
          <Text variant="secondary" tone="muted" align="center">
            {t("followerCount", { count: channel.followerCount })}
          </Text>
        </View>
      </View>
      {channel.description !== "" && (
        <LinkedText
          text={channel.description}
          align="center"
          style={styles.description}
        />
      )}
      <ScalePressable
        accessibilityHint={t("link.copy")}
        onPress={() => void copyText(link)}
        style={styles.link}
      >
        <Icon icon={LinkIcon} size={16} tone="accent" weight="bold" />
        <LtrText
          variant="secondaryStrong"
          tone="accent"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.linkText}
        >
          {link.replace(/^https?:\/\//, "")}
        </LtrText>
      </ScalePressable>
      <ChannelActions channel={channel} />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  identity: { alignItems: "center", gap: spacing.md },
  titles: { alignSelf: "stretch", gap: spacing.xxs },
  description: { marginTop: spacing.md },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  linkText: { flexShrink: 1 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  action: { flexGrow: 1, minWidth: 132, maxWidth: "100%" },
});
