import { StyleSheet } from "react-native";

import { Card } from "../ui/Card";
import { Icon, type IconComponent } from "../ui/Icon";
import { Text } from "../ui/Text";
import type { Hue } from "../ui/theme/themes";
import { spacing } from "../ui/theme/tokens";

interface DiscoveryTileProps {
  icon: IconComponent;
  hue: Hue;
  title: string;
  description: string;
  onPress: () => void;
}

export function DiscoveryTile({
  icon,
  hue,
  title,
  description,
  onPress,
}: DiscoveryTileProps) {
  return (
    <Card hue={hue} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} size={24} tone={hue} weight="fill" />
      <Text variant="header" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {description}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  title: { marginTop: spacing.md },
});
