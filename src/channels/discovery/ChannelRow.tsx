import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentUser } from "../../auth/sessionStore";
import { ListRow } from "../../ui/ListRow";
import { spacing } from "../../ui/theme/tokens";
import { ChannelPhoto } from "../ChannelPhoto";
import type { Channel } from "../data/types";
import { FollowButton } from "../FollowButton";
import { openChannel } from "../openChannel";

export function ChannelRow({ channel }: { channel: Channel }) {
  const { t } = useTranslation("channels");
  const isOwner = useCurrentUser().id === channel.ownerId;
  return (
    <ListRow
      leading={<ChannelPhoto channel={channel} size={48} />}
      title={channel.name}
      subtitle={t("followerCount", { count: channel.followerCount })}
      actions={!isOwner && <FollowButton key={channel.id} channel={channel} />}
      onPress={() => openChannel(channel)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
