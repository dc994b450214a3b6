import { getStringAsync } from "expo-clipboard";
import { AddressBookIcon } from "phosphor-react-native/src/icons/AddressBook";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ContactPickerSheet } from "../contacts/ContactPickerSheet";
import { useLanguage } from "../i18n/languageStore";
import { getCountry } from "../phone/countries";
import { CountryPicker } from "../phone/CountryPicker";
import { getQuoteCountry } from "../rates/describeDestination";
import type { Quote } from "../rates/useQuote";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { showToast } from "../ui/overlays/toastStore";
import { ScalePressable } from "../ui/ScalePressable";
import { Text } from "../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../ui/text/typography";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { radii, spacing } from "../ui/theme/tokens";
import { type DialEntry, parseDialString, resolveRegion } from "./dialString";
import { selectRegion, setDialString } from "./keypadStore";

interface DestinationControlsProps {
  entry: DialEntry;
  quote: Quote | undefined;
}

/** The resolved country, between Paste and the contact picker. */
export function DestinationControls({
  entry,
  quote,
}: DestinationControlsProps) {
  const { t } = useTranslation(["dialer", "contacts", "phone"]);
  const styles = useStyles();
  const [picker, setPicker] = useState<"country" | "contact" | null>(null);
  const country = getCountry(resolveRegion(entry), useLanguage());
  const { flag, name } = quote ? getQuoteCountry(quote) : country;
  const closePicker = () => setPicker(null);

  async function pasteNumber() {
    const dialString = parseDialString(await getStringAsync().catch(() => ""));
    if (dialString === "") {
      showToast({ message: t("nothingToPaste") });
    } else {
      setDialString(dialString);
    }
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ClipboardTextIcon}
        label={t("paste")}
        isMuted
        onPress={() => void pasteNumber()}
      />
      <ScalePressable
        aria-label={t("phone:selectedCountry", { name })}
        onPress={() => setPicker("country")}
        style={styles.countryButton}
      >
        <View style={styles.country}>
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {flag} {name}
          </Text>
          <Icon icon={CaretDownIcon} size={16} tone="muted" weight="bold" />
        </View>
      </ScalePressable>
      <IconButton
        icon={AddressBookIcon}
        label={t("contacts:choose")}
        isMuted
        onPress={() => setPicker("contact")}
      />
      <CountryPicker
        isOpen={picker === "country"}
        selectedRegion={country.region}
        onSelect={selectRegion}
        onClose={closePicker}
      />
      <ContactPickerSheet
        isOpen={picker === "contact"}
        onSelect={({ phone }) => setDialString(phone)}
        onClose={closePicker}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row" },
  countryButton: { flex: 1, alignItems: "center", justifyContent: "center" },
  country: {
    maxWidth: "100%",
    minHeight: 30,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1 },
}));
