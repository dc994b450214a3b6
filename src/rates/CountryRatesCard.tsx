import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "../api/types";
import { formatCents } from "../i18n/formatting";
import type { Country } from "../phone/countries";
import { Card } from "../ui/Card";
import { LtrText } from "../ui/LtrText";
import { Skeleton } from "../ui/states/Skeleton";
import { SkeletonGroup } from "../ui/states/SkeletonGroup";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme/tokens";
import { useIsCompactLayout } from "../ui/useIsCompactLayout";

const COLUMNS = ["mobile", "landline", "sms"] as const;
const SKELETON_CARD_COUNT = 6;

interface CountryRatesCardProps {
  country: Country;
  rates: Schemas["CountryRates"];
}

export function CountryRatesCard({ country, rates }: CountryRatesCardProps) {
  const { t } = useTranslation("rates");
  const isCompact = useIsCompactLayout();

  return (
    <Card style={styles.card}>
      <View accessible role="heading" style={styles.heading}>
        <Text variant="header">{country.flag}</Text>
        <Text variant="bodyStrong" style={styles.fill}>
          {country.name}
        </Text>
        <LtrText variant="secondary" tone="muted">
          {country.callingCode}
        </LtrText>
      </View>
      <View style={!isCompact && styles.prices}>
        {COLUMNS.map((column) => (
          <View
            accessible
            key={column}
            style={isCompact ? styles.priceLine : styles.price}
          >
            <Text
              variant="caption"
              tone="muted"
              style={isCompact && styles.fill}
            >
              {t(`columns.${column}`)}
            </Text>
            <Price range={rates[column]} />
          </View>
        ))}
      </View>
    </Card>
  );
}

export function CountryRatesSkeleton() {
  const isCompact = useIsCompactLayout();

  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={[styles.card, styles.skeletonCard]}>
          <Skeleton width="45%" height={16} />
          <View style={isCompact ? styles.skeletonLines : styles.prices}>
            {COLUMNS.map((column) => (
              <View key={column} style={!isCompact && styles.fill}>
                <Skeleton width="70%" height={isCompact ? 12 : 24} />
              </View>
            ))}
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

function Price({ range }: { range: Schemas["PriceRange"] | null }) {
  const { t } = useTranslation("rates");

  if (!range) {
    return (
      <Text variant="secondary" tone="muted">
        {t("unavailable")}
      </Text>
    );
  }
  const bounds = [...new Set([range.minCents, range.maxCents])];
  return (
    <Text variant="secondaryStrong" tone={range.maxCents ? "paid" : "accent"}>
      {bounds
        .map((cents) => (cents ? formatCents(cents) : t("free")))
        .join("–")}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  prices: { flexDirection: "row", gap: spacing.sm },
  price: { flex: 1, justifyContent: "space-between" },
  priceLine: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  fill: { flex: 1 },
  skeletonLines: { gap: spacing.sm },
  skeletonCard: { gap: spacing.lg, paddingVertical: spacing.lg },
});
