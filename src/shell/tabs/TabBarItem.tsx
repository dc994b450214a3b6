import type { BottomTabNavigationOptions } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Badge } from "../../ui/Badge";
import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/theme/useTheme";
import { useIsCompactLayout } from "../../ui/useIsCompactLayout";
import { getMaxTabLabelScale } from "./tabBarLayout";

const ICON_SIZE = 24;
const MAX_REGULAR_LABEL_LENGTH = 9;

interface TabBarItemProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ options, isSelected, onPress }: TabBarItemProps) {
  const { t } = useTranslation("shell");
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isCompactLayout = useIsCompactLayout();
  const { title = "", tabBarIcon, tabBarBadge = 0 } = options;
  const badgeCount = Number(tabBarBadge);
  const color = isSelected ? colors.accent.text : colors.muted;

  return (
    <ScalePressable
      accessibilityRole="tab"
      aria-label={
        badgeCount > 0 ? t("tabs.labelWithBadge", { title, badgeCount }) : title
      }
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        {tabBarIcon?.({ focused: isSelected, color, size: ICON_SIZE })}
        <View style={styles.badgeAnchor}>
          <Badge count={badgeCount} />
        </View>
      </View>
      <Text
        variant={isCompactLayout ? "tabLabelCompact" : "tabLabel"}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={getMaxTabLabelScale(width)}
        style={[
          { color },
          title.length > MAX_REGULAR_LABEL_LENGTH && styles.longLabel,
        ]}
      >
        {title}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: "center", justifyContent: "center" },
  // A box of the text's own width would clip the last letter.
  longLabel: { alignSelf: "stretch", letterSpacing: -0.5 },
  // Wider than the icon, which would otherwise wrap "99+".
  badgeAnchor: {
    position: "absolute",
    top: -5,
    start: 16,
    width: 48,
    alignItems: "flex-start",
    transform: [{ scale: 0.9 }],
  },
});
