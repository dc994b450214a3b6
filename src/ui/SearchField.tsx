import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Icon } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { MAX_COMPACT_FONT_SCALE } from "./text/typography";
import { TextInput, type TextInputProps } from "./TextInput";
import { createThemedStyles } from "./theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "./theme/tokens";

type SearchFieldProps = Omit<TextInputProps, "style" | "onChangeText"> & {
  value: string;
  onChangeText: (value: string) => void;
  placeholder: string;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const { value, onChangeText, placeholder } = inputProps;

  return (
    <View style={[styles.frame, style]}>
      <Icon icon={MagnifyingGlassIcon} size={20} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={[styles.input, value === "" && styles.emptyInput]}
        {...inputProps}
      />
      {value !== "" && (
        <ScalePressable
          aria-label={t("clear")}
          onPress={() => {
            onChangeText("");
          }}
          style={styles.clearButton}
        >
          <Icon icon={XCircleIcon} size={20} tone="muted" weight="fill" />
        </ScalePressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  emptyInput: { marginEnd: spacing.md },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
}));
