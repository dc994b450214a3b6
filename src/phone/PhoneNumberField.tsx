import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useLanguage } from "../i18n/languageStore";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { HighlightPressable } from "../ui/HighlightPressable";
import { Icon } from "../ui/Icon";
import { LtrView } from "../ui/LtrView";
import { Text } from "../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../ui/text/typography";
import { TextInput } from "../ui/TextInput";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { spacing } from "../ui/theme/tokens";
import { useAnnouncement } from "../ui/useAnnouncement";
import { getCountry } from "./countries";
import { CountryPicker } from "./CountryPicker";
import {
  formatPhoneEntry,
  parsePhoneEntry,
  type PhoneEntry,
} from "./phoneEntry";

interface PhoneNumberFieldProps {
  value: PhoneEntry;
  error?: string | null;
  autoFocus?: boolean;
  onChange: (entry: PhoneEntry) => void;
  onSubmit?: () => void;
}

export function PhoneNumberField({
  value,
  error,
  autoFocus,
  onChange,
  onSubmit,
}: PhoneNumberFieldProps) {
  const { t } = useTranslation("phone");
  const styles = useStyles();
  const country = getCountry(value.region, useLanguage());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Card
        style={[
          styles.card,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <HighlightPressable
          aria-label={t("selectedCountry", { name: country.name })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.row}
        >
          <Text variant="header">{country.flag}</Text>
          <Text
            variant="bodyMedium"
            numberOfLines={2}
            style={styles.countryName}
          >
            {country.name}
          </Text>
          <Icon icon={CaretDownIcon} size={16} tone="muted" weight="bold" />
        </HighlightPressable>
        <Divider />
        <LtrView style={styles.row}>
          {!value.digits.startsWith("+") && (
            <Text tone="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {country.callingCode}
            </Text>
          )}
          <TextInput
            aria-label={t("phoneNumber")}
            placeholder={t("phoneNumber")}
            variant="bodyMedium"
            inputMode="tel"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            autoComplete="tel"
            autoFocus={autoFocus}
            value={formatPhoneEntry(value)}
            onChangeText={(text) =>
              onChange(parsePhoneEntry(text, value.region))
            }
            onSubmitEditing={onSubmit}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </LtrView>
      </Card>
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="secondary" tone="danger">
          {error}
        </Text>
      )}
      <CountryPicker
        isOpen={isPickerOpen}
        selectedRegion={value.region}
        onSelect={(region) => onChange({ ...value, region })}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  card: { padding: 0, overflow: "hidden" },
  focused: { borderColor: colors.accent.text },
  invalid: { borderColor: colors.danger.text },
  row: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  countryName: { flex: 1, paddingVertical: spacing.xs },
  input: { flex: 1, alignSelf: "stretch" },
}));
