import { Pressable, StyleSheet } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { Icon, type IconComponent } from "../Icon";
import { Text } from "../Text";
import { MAX_COMPACT_FONT_SCALE } from "../text/typography";
import type { ControlHue } from "../theme/themes";
import { spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

export interface SwipeAction {
  label: string;
  icon: IconComponent;
  hue: ControlHue;
  onPress: () => void;
}

interface SwipeActionsProps {
  actions: SwipeAction[];
  /** A covered panel keeps its width, which the gesture measures, but has no buttons to focus. */
  isRevealed: boolean;
  /** 0 while the row is closed or swiped the other way. */
  progress: SharedValue<number>;
  onSelect: (action: SwipeAction) => void;
}

const ACTION_WIDTH = 80;

export function SwipeActions({
  actions,
  isRevealed,
  progress,
  onSelect,
}: SwipeActionsProps) {
  const { colors } = useTheme();
  // On a narrow screen the panels of the two edges overlap.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.value > 0 ? 1 : 0,
  }));
  return (
    <Animated.View
      testID="swipe-actions"
      style={[
        styles.panel,
        { width: actions.length * ACTION_WIDTH },
        visibilityStyle,
      ]}
    >
      {isRevealed &&
        actions.map((action) => {
          const { soft, text } = colors[action.hue];
          return (
            <Pressable
              key={action.label}
              role="button"
              onPress={() => onSelect(action)}
              style={({ pressed }) => [
                styles.action,
                { backgroundColor: pressed ? colors.pressed : soft },
              ]}
            >
              <Icon icon={action.icon} weight="fill" color={text} />
              <Text
                variant="tabLabel"
                align="center"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={{ color: text }}
              >
                {action.label}
              </Text>
            </Pressable>
          );
        })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row" },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
