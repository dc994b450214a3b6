import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { useOwnedChannels } from "../data/channelQueries";
import { ChannelSection } from "./ChannelSection";

interface OwnedChannelsSectionProps {
  userId: string;
  style?: StyleProp<ViewStyle>;
}

export function OwnedChannelsSection({
  userId,
  style,
}: OwnedChannelsSectionProps) {
  const { t } = useTranslation("channels");
  const { data: channels } = useOwnedChannels(userId);
  return (
    <ChannelSection title={t("title")} channels={channels} style={style} />
  );
}
