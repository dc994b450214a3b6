import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { ScalePressable } from "./ScalePressable";
import { createThemedStyles } from "./theme/createThemedStyles";
import type { Hue } from "./theme/themes";
import { radii, spacing } from "./theme/tokens";
import { useTheme } from "./theme/useTheme";

interface CardProps {
  /** Replaces the bordered surface with the hue's soft fill. */
  hue?: Hue;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ hue, onPress, style, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const hueStyle = hue && {
    backgroundColor: colors[hue].soft,
    borderColor: colors[hue].soft,
  };
  const cardStyle = [styles.card, hueStyle, style];

  if (!onPress) {
    return <View style={cardStyle} {...viewProps} />;
  }
  return <ScalePressable onPress={onPress} style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
