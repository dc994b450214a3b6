import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOffline } from "../api/connectionStore";
import { getErrorMessage } from "../api/getErrorMessage";
import { useContactName } from "../contacts/useContactName";
import { countAffordableUnits } from "../credit/countAffordableUnits";
import { useCredit } from "../credit/useCredit";
import { formatCents } from "../i18n/formatting";
import type { Quote } from "../rates/useQuote";
import { Skeleton } from "../ui/states/Skeleton";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme/tokens";
import type { Tone } from "../ui/theme/tones";
import { UserText } from "../ui/UserText";

interface RateSummaryProps {
  phone: string | undefined;
  quoteQuery: UseQueryResult<Quote>;
}

/** The line type and price of the dialed number, or why it has none. */
export function RateSummary({ phone, quoteQuery }: RateSummaryProps) {
  const { t } = useTranslation("dialer");
  const isOffline = useIsOffline();
  const { data: quote, error } = quoteQuery;

  function renderContent() {
    if (isOffline) {
      return <Message tone="warning" text={t("offline")} />;
    }
    if (!phone) {
      return <Message tone="muted" text={t("hint")} />;
    }
    if (error) {
      return <Message tone="danger" text={getErrorMessage(error)} />;
    }
    return quote ? (
      <Rate quote={quote} />
    ) : (
      <Skeleton width={220} height={14} />
    );
  }

  return (
    <View accessible aria-live="polite" style={styles.summary}>
      {renderContent()}
    </View>
  );
}

function Message({ tone, text }: { tone: Tone; text: string }) {
  return (
    <Text variant="secondary" tone={tone} align="center">
      {text}
    </Text>
  );
}

function Rate({ quote }: { quote: Quote }) {
  const { t } = useTranslation(["dialer", "rates"]);
  const { data: credit } = useCredit();
  const contactName = useContactName(quote.phone);
  const { free, perMinuteCents } = quote;

  function describeBalance(balanceCents: number) {
    if (free) {
      return t("noCreditNeeded");
    }
    const minutes = countAffordableUnits(balanceCents, perMinuteCents);
    const balance = formatCents(balanceCents);
    return minutes > 0
      ? t("balanceLasts", { balance, minutes })
      : t("creditNeeded");
  }

  return (
    <>
      <View style={styles.destination}>
        {contactName !== undefined && (
          <UserText
            text={contactName}
            variant="secondaryStrong"
            numberOfLines={1}
            style={styles.name}
          />
        )}
        <Text variant="secondary" tone="muted">
          {contactName !== undefined && t("separator", { ns: "common" })}
          {t(`rates:lineTypes.${quote.lineType}`)}
        </Text>
      </View>
      <Text variant="secondary" tone="muted" align="center">
        <Text
          variant="secondaryStrong"
          tone={free ? "accent" : "paid"}
          align="center"
        >
          {free
            ? t("rates:free")
            : t("perMinute", { price: formatCents(perMinuteCents) })}
        </Text>
        {credit &&
          t("separator", { ns: "common" }) +
            describeBalance(credit.balanceCents)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved, so that the keys do not move when the rate appears.
  summary: {
    minHeight: 52,
    gap: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
  },
  destination: { maxWidth: "100%", flexDirection: "row" },
  name: { flexShrink: 1 },
});
