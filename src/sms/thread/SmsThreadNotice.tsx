import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContacts } from "../../contacts/useContacts";
import { useOpenConversation } from "../../conversations/useOpenConversation";
import { formatCents } from "../../i18n/formatting";
import { describeDestination } from "../../rates/describeDestination";
import type { Quote } from "../../rates/useQuote";
import { Banner } from "../../ui/Banner";
import { Card } from "../../ui/Card";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";

interface SmsThreadNoticeProps {
  phone: string;
  quote: Quote | undefined;
}

/** The destination, its price, where replies go, and the free alternative if there is one. */
export function SmsThreadNotice({ phone, quote }: SmsThreadNoticeProps) {
  const { t } = useTranslation("sms");
  const user = useContacts().usersByPhone?.[phone];
  const { openConversation } = useOpenConversation();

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
      <Card style={styles.card}>
        {quote && (
          <Text variant="secondaryStrong" align="center">
            {t("destinationPrice", {
              destination: describeDestination(quote),
              price: formatCents(quote.smsCents),
            })}
          </Text>
        )}
        <Text variant="secondary" tone="muted" align="center">
          {t("explanation")}
        </Text>
      </Card>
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
