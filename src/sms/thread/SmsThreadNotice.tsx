import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { hasErrorCode } from "../../api/ApiError";
import { RequestErrorBanner } from "../../connection/RequestErrorBanner";
import { useContacts } from "../../contacts/useContacts";
import { useOpenConversation } from "../../conversations/useOpenConversation";
import { formatCents } from "../../i18n/formatting";
import { describeDestination } from "../../rates/describeDestination";
import { getRefusalMessage } from "../../rates/getRefusalMessage";
import type { Quote } from "../../rates/useQuote";
import { Banner } from "../../ui/Banner";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { spacing } from "../../ui/theme/tokens";

interface SmsThreadNoticeProps {
  phone: string;
  quoteQuery: UseQueryResult<Quote>;
}

/** The destination, its price, where replies go, and the free alternative if there is one. */
export function SmsThreadNotice({ phone, quoteQuery }: SmsThreadNoticeProps) {
  const { t } = useTranslation("sms");
  const user = useContacts().usersByPhone?.[phone];
  const { openConversation } = useOpenConversation();
  const { data: quote, error, refetch } = quoteQuery;

  return (
    <View style={styles.notices}>
      {user && (
        <Banner
          hue="accent"
          message={t("thread.onLinnet")}
          action={{
            label: t("thread.chatForFree"),
            onPress: () => openConversation(user.id),
          }}
        />
      )}
      {error && !hasErrorCode(error, "offline") ? (
        <RequestErrorBanner
          error={error}
          onRetry={getRefusalMessage(error) ? undefined : () => void refetch()}
        />
      ) : (
        <Card style={styles.card}>
          {quote && (
            <Text
              variant="secondaryStrong"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t("destinationPrice", {
                destination: describeDestination(quote),
                price: formatCents(quote.smsCents),
              })}
            </Text>
          )}
          <Text
            variant="secondary"
            tone="muted"
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t("explanation")}
          </Text>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  card: { gap: spacing.xxs, paddingVertical: spacing.md },
});
