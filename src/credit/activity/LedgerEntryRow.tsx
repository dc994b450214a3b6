import type { TFunction } from "i18next";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { WalletIcon } from "phosphor-react-native/src/icons/Wallet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "../../api/types";
import { useContactName } from "../../contacts/useContactName";
import { isolateLeftToRight } from "../../i18n/direction";
import { formatCents, formatDuration, formatTime } from "../../i18n/formatting";
import { formatPhoneNumber } from "../../phone/phoneNumbers";
import { IconCircle } from "../../ui/IconCircle";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { useIsLargeText } from "../../ui/text/useIsLargeText";
import { spacing } from "../../ui/theme/tokens";

type LedgerEntry = Schemas["LedgerEntryResponse"];

const REASON_ICONS = {
  call: { icon: PhoneIcon, hue: "paid" },
  purchase: { icon: WalletIcon, hue: "success" },
  refund: { icon: ArrowCounterClockwiseIcon, hue: "warning" },
  sms: { icon: ChatTextIcon, hue: "paid" },
} as const;

function describeEntry(entry: LedgerEntry, t: TFunction<"credit">): string {
  const rate = formatCents(entry.rateCents ?? 0);
  const count = entry.segments ?? 0;
  switch (entry.reason) {
    case "call":
      return t(entry.rateCents ? "activity.call" : "activity.freeCall", {
        duration: formatDuration(entry.durationSeconds ?? 0),
        rate,
      });
    case "sms":
      return t("activity.sms", { count, rate });
    case "purchase":
      return t("activity.purchase");
    case "refund":
      return t(entry.phone ? "activity.chargeRefund" : "activity.storeRefund");
  }
}

export function LedgerEntryRow({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation("credit");
  const contactName = useContactName(entry.phone);
  const number =
    entry.phone && isolateLeftToRight(formatPhoneNumber(entry.phone));
  const isLargeText = useIsLargeText();
  const amountAndTime = (
    <View style={isLargeText ? styles.line : styles.trailing}>
      <Amount cents={entry.amountCents} />
      <Text variant="caption" tone="muted">
        {formatTime(entry.createdAt)}
      </Text>
    </View>
  );

  return (
    <ListRow
      accessible
      testID="ledger-entry"
      leading={<IconCircle {...REASON_ICONS[entry.reason]} size={48} />}
      title={contactName ?? number ?? t("activity.creditPack")}
      subtitle={
        <>
          <Text variant="secondary" tone="muted">
            {describeEntry(entry, t)}
          </Text>
          {isLargeText && amountAndTime}
        </>
      }
      trailing={!isLargeText && amountAndTime}
    />
  );
}

function Amount({ cents }: { cents: number }) {
  const { t } = useTranslation(["credit", "rates"]);

  if (cents === 0) {
    return (
      <Text variant="bodyStrong" tone="accent">
        {t("rates:free")}
      </Text>
    );
  }
  const amount = formatCents(Math.abs(cents));
  return (
    <Text variant="bodyStrong" tone={cents > 0 ? "success" : "default"}>
      {t(cents > 0 ? "activity.added" : "activity.deducted", { amount })}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  trailing: { alignItems: "flex-end", gap: spacing.xxs },
});
