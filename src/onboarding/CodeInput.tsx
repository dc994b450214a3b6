import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LtrView } from "../ui/LtrView";
import { Text } from "../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../ui/text/typography";
import { TextInput } from "../ui/TextInput";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { radii, spacing } from "../ui/theme/tokens";
import { CODE_LENGTH, parseCodeInput } from "./parseCodeInput";

const CELL_INDEXES = Array.from(
  { length: CODE_LENGTH },
  (_value, index) => index,
);

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input covers the cells, so that autofill, paste and screen readers see a single field. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps) {
  const { t } = useTranslation("auth");
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? value.length : null;

  return (
    <LtrView>
      <View aria-hidden style={styles.cells}>
        {CELL_INDEXES.map((cellIndex) => (
          <View
            key={cellIndex}
            style={[
              styles.cell,
              cellIndex === activeIndex && styles.activeCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            {cellIndex === activeIndex ? (
              <View style={styles.caret} />
            ) : (
              <Text
                variant="pin"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {value[cellIndex]}
              </Text>
            )}
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t("code.inputLabel")}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) => onChange(parseCodeInput(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </LtrView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
  cell: {
    flexShrink: 1,
    width: 56,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.accent.text },
  invalidCell: { borderColor: colors.danger.text },
  caret: {
    width: 2,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.surface },
}));
