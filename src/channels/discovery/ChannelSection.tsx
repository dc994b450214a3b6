import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Button } from "../../ui/Button";
import { SectionLabel } from "../../ui/SectionLabel";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { spacing } from "../../ui/theme/tokens";
import type { Channel } from "../data/types";
import { ChannelRow } from "./ChannelRow";

const ROW_COUNT_INCREMENT = 20;

interface ChannelSectionProps {
  title: string;
  channels: Channel[] | undefined;
  isLoading?: boolean;
  initialRowCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** A titled list that reveals more rows on request. Renders nothing without channels, unless `isLoading`. */
export function ChannelSection({
  title,
  channels = [],
  isLoading = false,
  initialRowCount = 4,
  style,
}: ChannelSectionProps) {
  const { t } = useTranslation("channels");
  const [rowCount, setRowCount] = useState(initialRowCount);

  if (channels.length === 0 && !isLoading) {
    return null;
  }
  return (
    <View style={style}>
      <SectionLabel title={title} style={styles.title} />
      {isLoading && <ListSkeleton rowCount={rowCount} avatarSize={48} />}
      {channels.slice(0, rowCount).map((channel) => (
        <ChannelRow key={channel.id} channel={channel} />
      ))}
      {channels.length > rowCount && (
        <Button
          label={t("showMore")}
          variant="text"
          size="small"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
