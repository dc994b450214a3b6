import type { BottomTabBarProps } from "expo-router/js-tabs";
import { StyleSheet, View } from "react-native";

import { GlassSurface } from "../../ui/GlassSurface";
import { SelectionIndicator } from "../../ui/SelectionIndicator";
import { spacing } from "../../ui/theme/tokens";
import { useIsCompactLayout } from "../../ui/useIsCompactLayout";
import { TabBarItem } from "./TabBarItem";
import {
  getTabBarOffset,
  TAB_BAR_HEIGHT,
  TAB_BAR_MARGIN,
} from "./tabBarLayout";

// Keeps a label as wide as its tab inside the indicator's rounded ends.
const INDICATOR_OUTSET = spacing.xs;

export function TabBar({
  state,
  descriptors,
  emitter,
  navigateToTab,
  insets,
}: BottomTabBarProps) {
  // The full margin would truncate the labels.
  const margin = useIsCompactLayout() ? spacing.sm : TAB_BAR_MARGIN;

  function selectTab(routeKey: string, isSelected: boolean) {
    // Lists subscribe to this event to scroll to the top when their tab is pressed again.
    const event = emitter.emit({
      type: "tabPress",
      target: routeKey,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigateToTab(routeKey);
    }
  }

  return (
    <GlassSurface
      style={[
        styles.bar,
        { start: margin, end: margin, bottom: getTabBarOffset(insets.bottom) },
      ]}
    >
      <View role="tablist" style={styles.items}>
        <SelectionIndicator
          selectedIndex={state.index}
          itemCount={state.routes.length}
          outset={INDICATOR_OUTSET}
        />
        {state.routes.map(({ key }, index) => (
          <TabBarItem
            key={key}
            options={descriptors[key]?.options ?? {}}
            isSelected={index === state.index}
            onPress={() => {
              selectTab(key, index === state.index);
            }}
          />
        ))}
      </View>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    height: TAB_BAR_HEIGHT,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xs + INDICATOR_OUTSET,
    borderRadius: TAB_BAR_HEIGHT / 2,
  },
  items: { flex: 1, flexDirection: "row" },
});
