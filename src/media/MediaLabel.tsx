import { type StyleProp, View, type ViewStyle } from "react-native";

import { Text } from "../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../ui/text/typography";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { radii, spacing } from "../ui/theme/tokens";

interface MediaLabelProps {
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** A short text that stays readable on any picture. */
export function MediaLabel({ text, style }: MediaLabelProps) {
  const styles = useStyles();

  return (
    <View style={[styles.label, style]}>
      <Text
        variant="badge"
        tone="onMedia"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
}));
