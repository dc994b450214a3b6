import { useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { formatCents } from "../i18n/formatting";
import { Button } from "../ui/Button";
import { Skeleton } from "../ui/states/Skeleton";
import { Text } from "../ui/Text";
import { ThemeScope } from "../ui/theme/ThemeScope";
import { radii, spacing } from "../ui/theme/tokens";
import { useTheme } from "../ui/theme/useTheme";
import { useIsNarrowScreen } from "../ui/useIsNarrowScreen";
import { openBuyCredit } from "./purchase/buyCreditStore";
import { useCredit } from "./useCredit";
import { useCreditEstimate } from "./useCreditEstimate";

const UNKNOWN_BALANCE = "—";

/** The balance, what it buys, and Buy credit. Its gradient is light in both themes. */
export function CreditCard() {
  const { t } = useTranslation(["credit", "common"]);
  const { data: credit, isPending, isLoadingError, refetch } = useCredit();
  const estimate = useCreditEstimate(credit?.balanceCents ?? 0);
  const isNarrowScreen = useIsNarrowScreen();
  const action = isLoadingError
    ? { label: t("common:retry"), onPress: () => void refetch() }
    : { label: t("buy.title"), onPress: openBuyCredit };

  return (
    <ThemeScope scheme="light">
      <View testID="credit-card" style={styles.card}>
        <CardGradient />
        <Text variant="label" tone="onAccent">
          {t("title")}
        </Text>
        <View style={styles.balanceRow}>
          {isPending ? (
            <View style={styles.skeleton}>
              <Skeleton width={104} height={32} />
            </View>
          ) : (
            <Text
              variant={isNarrowScreen ? "title" : "display"}
              tone="onAccent"
            >
              {credit ? formatCents(credit.balanceCents) : UNKNOWN_BALANCE}
            </Text>
          )}
          <Button
            {...action}
            hue="neutral"
            size="medium"
            style={styles.button}
          />
        </View>
        <Text variant="secondary" tone="onAccent">
          {estimate ?? t(isLoadingError ? "loadError" : "buy.description")}
        </Text>
      </View>
    </ThemeScope>
  );
}

function CardGradient() {
  const gradientId = useId();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0.5}>
            <Stop offset={0} stopColor={colors.accent.fill} />
            <Stop offset={1} stopColor={colors.paid.fill} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, borderRadius: radii.card, overflow: "hidden" },
  skeleton: { opacity: 0.5 },
  button: { maxWidth: "100%" },
  balanceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
