import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { CountryCode } from "libphonenumber-js/max";
import { GlobeIcon } from "phosphor-react-native/src/icons/Globe";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLanguage } from "../i18n/languageStore";
import { ListRow } from "../ui/ListRow";
import { LtrText } from "../ui/LtrText";
import { Sheet } from "../ui/overlays/Sheet";
import { SearchField } from "../ui/SearchField";
import { EmptyState } from "../ui/states/EmptyState";
import { Text } from "../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../ui/text/typography";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";
import {
  type Country,
  getCountry,
  listCountries,
  searchCountries,
} from "./countries";

interface CountryListProps {
  selectedRegion: CountryCode;
  onSelect: (region: CountryCode) => void;
}

interface CountryPickerProps extends CountryListProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CountryPicker({
  isOpen,
  selectedRegion,
  onSelect,
  onClose,
}: CountryPickerProps) {
  const { t } = useTranslation("phone");

  function selectRegion(region: CountryCode) {
    onSelect(region);
    onClose();
  }

  return (
    <Sheet
      isFullHeight
      isOpen={isOpen}
      onClose={onClose}
      title={t("countryPicker.title")}
    >
      <CountryList selectedRegion={selectedRegion} onSelect={selectRegion} />
    </Sheet>
  );
}

function CountryList({ selectedRegion, onSelect }: CountryListProps) {
  const { t } = useTranslation("phone");
  const language = useLanguage();
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState("");
  // Fixed while the sheet is mounted, so that rows do not move as it closes.
  const [firstRegion] = useState(selectedRegion);
  const countries = useMemo(
    () => [
      getCountry(firstRegion, language),
      ...listCountries(language).filter(({ region }) => region !== firstRegion),
    ],
    [firstRegion, language],
  );

  function renderCountry({ item: country }: { item: Country }) {
    const isSelected = country.region === selectedRegion;
    return (
      <ListRow
        aria-label={`${country.name} ${country.callingCode}`}
        aria-selected={isSelected}
        leading={
          <Text
            variant="heading"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {country.flag}
          </Text>
        }
        title={country.name}
        titleTone={isSelected ? "accent" : "default"}
        trailing={
          <LtrText
            tone={isSelected ? "accent" : "muted"}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {country.callingCode}
          </LtrText>
        }
        onPress={() => onSelect(country.region)}
      />
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("countryPicker.search")}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={searchCountries(countries, searchText)}
        keyExtractor={(country: Country) => country.region}
        renderItem={renderCountry}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset }]}
        ListEmptyComponent={
          <EmptyState
            icon={GlobeIcon}
            title={t("countryPicker.emptyTitle")}
            message={t("countryPicker.emptyMessage")}
            secondaryAction={{
              label: t("countryPicker.showAll"),
              onPress: () => setSearchText(""),
            }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  list: { flexGrow: 1 },
});
