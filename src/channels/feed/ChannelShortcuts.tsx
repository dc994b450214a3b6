import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { clamp } from "react-native-reanimated";

import { Badge } from "../../ui/Badge";
import { IconCircle } from "../../ui/IconCircle";
import { ScalePressable } from "../../ui/ScalePressable";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import { ChannelPhoto } from "../ChannelPhoto";
import type { Channel } from "../data/types";
import { openChannel } from "../openChannel";

const SHORTCUT_WIDTH = 80;

function ChannelShortcut({ channel }: { channel: Channel }) {
  const { t } = useTranslation("channels");
  const { name, unreadCount, isMuted } = channel;
  const { fontScale } = useWindowDimensions();
  const width = SHORTCUT_WIDTH * clamp(fontScale, 1, MAX_COMPACT_FONT_SCALE);
  const hasBadge = unreadCount > 0 && !isMuted;

  return (
    <ScalePressable
      aria-label={hasBadge ? t("unreadLabel", { name, unreadCount }) : name}
      onPress={() => openChannel(channel)}
      style={[styles.shortcut, { width }]}
    >
      <View>
        <ChannelPhoto channel={channel} size={60} />
        <View style={styles.badge}>
          {hasBadge && <Badge count={unreadCount} />}
          {isMuted && (
            <IconCircle icon={BellSlashIcon} hue="neutral" size={24} />
          )}
        </View>
      </View>
      <UserText
        text={name}
        variant="caption"
        tone={hasBadge ? "default" : "muted"}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      />
    </ScalePressable>
  );
}

export function ChannelShortcuts({ channels }: { channels: Channel[] }) {
  return (
    <FlatList
      horizontal
      data={channels}
      renderItem={({ item }) => <ChannelShortcut channel={item} />}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: 6, paddingBottom: spacing.lg },
  shortcut: {
    alignItems: "center",
    gap: 6,
    paddingTop: 6,
    paddingHorizontal: spacing.xxs,
  },
  badge: { position: "absolute", top: -6, end: -6 },
});
