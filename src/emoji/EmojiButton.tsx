import { ScalePressable } from "../ui/ScalePressable";
import { Text } from "../ui/Text";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii } from "../ui/theme/tokens";

interface EmojiButtonProps {
  emoji: string;
  /** Replaces the name that a screen reader has for `emoji`. */
  label?: string;
  isSelected?: boolean;
  onPress: (emoji: string) => void;
}

export function EmojiButton({
  emoji,
  label,
  isSelected,
  onPress,
}: EmojiButtonProps) {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress(emoji)}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Text variant="reaction" align="center" allowFontScaling={false}>
        {emoji}
      </Text>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexShrink: 1,
    justifyContent: "center",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.outgoingBubble },
}));
