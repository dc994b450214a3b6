import type { ReactNode } from "react";
import { View } from "react-native";

import {
  HighlightPressable,
  type HighlightPressableProps,
} from "../HighlightPressable";
import { Icon, type IconComponent } from "../Icon";
import { Text } from "../Text";
import { useIsLargeText } from "../text/useIsLargeText";
import { createThemedStyles } from "../theme/createThemedStyles";
import { DISABLED_OPACITY, spacing } from "../theme/tokens";
import { UserText } from "../UserText";

export interface SettingsRowContent {
  icon?: IconComponent;
  iconHue?: "accent" | "paid";
  isIconDirectional?: boolean;
  label: string;
  description?: string;
  isDisabled?: boolean;
}

type SettingsRowLayoutProps = SettingsRowContent &
  Omit<HighlightPressableProps, "style" | "children"> & {
    isDestructive?: boolean;
    value?: string;
    /** The icon or control at the end of the row. */
    children?: ReactNode;
  };

export function SettingsRowLayout({
  icon,
  iconHue = "accent",
  isIconDirectional,
  label,
  description,
  value,
  isDestructive = false,
  children,
  ...pressableProps
}: SettingsRowLayoutProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <UserText
      text={value}
      variant="secondary"
      tone="muted"
      numberOfLines={isLargeText ? 2 : 1}
      style={!isLargeText && styles.inlineValue}
    />
  ) : null;

  return (
    <HighlightPressable
      style={[styles.row, pressableProps.isDisabled && styles.disabled]}
      {...pressableProps}
    >
      {icon && (
        <Icon
          icon={icon}
          size={20}
          weight="fill"
          isDirectional={isIconDirectional}
          tone={isDestructive ? "danger" : iconHue}
        />
      )}
      <View style={styles.content}>
        <View style={styles.texts}>
          <UserText
            text={label}
            variant="bodyMedium"
            tone={isDestructive ? "danger" : "default"}
          />
          {description ? (
            <Text variant="secondary" tone="muted">
              {description}
            </Text>
          ) : null}
          {isLargeText && valueText}
        </View>
        {!isLargeText && valueText}
        {children}
      </View>
    </HighlightPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingStart: spacing.lg,
  },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: 10,
    paddingEnd: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  texts: { flex: 1 },
  inlineValue: { maxWidth: "55%" },
  disabled: { opacity: DISABLED_OPACITY },
}));
