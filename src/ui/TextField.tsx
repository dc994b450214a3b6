import { type ReactNode, useState } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { LtrView } from "./LtrView";
import { Text } from "./Text";
import { TextInput, type TextInputProps } from "./TextInput";
import { createThemedStyles } from "./theme/createThemedStyles";
import { radii, spacing } from "./theme/tokens";
import { useAnnouncement } from "./useAnnouncement";

type TextFieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  error?: string | null;
  hint?: string;
  /** Fixed text before the value, such as "@". Makes the field left-to-right. */
  prefix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  error,
  hint,
  prefix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  useAnnouncement(error);
  const [isFocused, setIsFocused] = useState(false);
  const Frame = prefix ? LtrView : View;

  return (
    <View style={[styles.field, style]}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Frame
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {Boolean(prefix) && <Text tone="muted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </Frame>
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="secondary" tone="danger">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="secondary" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent.text },
  invalid: { borderColor: colors.danger.text },
  input: { flex: 1, minHeight: 50 },
  multiline: {
    minHeight: 96,
    paddingVertical: spacing.md,
    verticalAlign: "top",
  },
}));
