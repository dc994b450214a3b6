import { VirtualList } from "../ui/VirtualList";
import { useQuery } from "@tanstack/react-query";
import { GlobeIcon } from "phosphor-react-native/src/icons/Globe";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { requestApi } from "../api/client";
import { QueryPlaceholder } from "../connection/QueryPlaceholder";
import { useLanguage } from "../i18n/languageStore";
import { listCountries, searchCountries } from "../phone/countries";
import { EmptyState } from "../ui/states/EmptyState";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";
import { CountryRatesCard, CountryRatesSkeleton } from "./CountryRatesCard";

export function RateList({ searchText }: { searchText: string }) {
  const { t } = useTranslation("rates");
  const language = useLanguage();
  const bottomInset = useBottomInset();
  const countries = useMemo(() => listCountries(language), [language]);
  const { data, error, refetch } = useQuery({
    queryKey: ["rates"],
    queryFn: () => requestApi("get", "/rates"),
  });
  const explanation = (
    <Text variant="caption" tone="muted" style={styles.explanation}>
      {t("explanation")}
    </Text>
  );

  if (!data) {
    return (
      <QueryPlaceholder
        error={error}
        onRetry={refetch}
        skeleton={
          <View style={styles.skeleton}>
            {explanation}
            <CountryRatesSkeleton />
          </View>
        }
      />
    );
  }

  const ratesByRegion = new Map(data.items.map((item) => [item.region, item]));
  const items = searchCountries(countries, searchText).flatMap((country) => {
    const rates = ratesByRegion.get(country.region);
    return rates ? { country, rates } : [];
  });
  if (items.length === 0) {
    return (
      <EmptyState
        icon={GlobeIcon}
        hue="paid"
        title={t("emptyTitle")}
        message={t("emptyMessage")}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      keyExtractor={({ country }) => country.region}
      renderItem={({ item }) => <CountryRatesCard {...item} />}
      ListHeaderComponent={explanation}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: bottomInset,
      }}
    />
  );
}

const styles = StyleSheet.create({
  explanation: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  skeleton: { flex: 1, overflow: "hidden", paddingHorizontal: spacing.gutter },
});
