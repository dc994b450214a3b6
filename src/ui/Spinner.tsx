import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import type { IconSize } from "./Icon";
import { useTheme } from "./theme/useTheme";

interface SpinnerProps {
  size?: IconSize;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ size = 20, color, style }: SpinnerProps) {
  const { t } = useTranslation("common");
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t("loading")}
      size={size}
      color={color ?? colors.accent.text}
      style={style}
    />
  );
}
