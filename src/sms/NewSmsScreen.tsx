import { router } from "expo-router";
import { AddressBookIcon } from "phosphor-react-native/src/icons/AddressBook";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { ConnectionBanner } from "../connection/ConnectionBanner";
import { ContactPickerSheet } from "../contacts/ContactPickerSheet";
import { formatCents } from "../i18n/formatting";
import { getHomeRegion } from "../phone/getHomeRegion";
import type { PhoneEntry } from "../phone/phoneEntry";
import { PhoneNumberField } from "../phone/PhoneNumberField";
import { formatPhoneNumber, parsePhoneNumber } from "../phone/phoneNumbers";
import { describeDestination } from "../rates/describeDestination";
import { getRefusalMessage } from "../rates/getRefusalMessage";
import { useQuote } from "../rates/useQuote";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { LtrText } from "../ui/LtrText";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRow } from "../ui/settings/SettingsRow";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme/tokens";
import { openSmsThread } from "./openSmsThread";

/** Back then leads to the tabs, not through the screens that chose the recipient. */
function showThread(phone: string): void {
  router.dismissTo("/");
  openSmsThread(phone);
}

export function NewSmsScreen() {
  const { t } = useTranslation(["sms", "contacts", "errors"]);
  const { phone: ownPhone } = useCurrentUser();
  const [entry, setEntry] = useState<PhoneEntry>(() => ({
    region: getHomeRegion(ownPhone),
    digits: "",
  }));
  const [isInvalid, setIsInvalid] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: quote, error } = useQuote(entry.digits, entry.region);
  const refusalMessage = getRefusalMessage(error);

  function changeEntry(newEntry: PhoneEntry) {
    setEntry(newEntry);
    setIsInvalid(false);
  }

  function submitEntry() {
    const number = parsePhoneNumber(entry.digits, entry.region);
    setIsInvalid(!number);
    if (number && !refusalMessage) {
      showThread(number.phone);
    }
  }

  return (
    <Screen
      isScrollable
      isPadded
      header={
        <>
          <ScreenHeader title={t("new.title")} />
          <ConnectionBanner />
        </>
      }
      footer={
        <Button label={t("new.submit")} hue="paid" onPress={submitEntry} />
      }
      style={styles.content}
    >
      <Text tone="muted">{t("explanation")}</Text>
      <PhoneNumberField
        autoFocus
        value={entry}
        error={isInvalid ? t("errors:invalid_phone") : refusalMessage}
        onChange={changeEntry}
        onSubmit={submitEntry}
      />
      {quote && !refusalMessage && (
        <Card hue="paid" style={styles.quote}>
          <LtrText variant="heading">{formatPhoneNumber(quote.phone)}</LtrText>
          <Text variant="secondaryStrong" tone="paid">
            {t("destinationPrice", {
              destination: describeDestination(quote),
              price: formatCents(quote.smsCents),
            })}
          </Text>
        </Card>
      )}
      <SettingsGroup>
        <SettingsRow
          icon={AddressBookIcon}
          label={t("contacts:choose")}
          onPress={() => setIsPickerOpen(true)}
        />
      </SettingsGroup>
      <ContactPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={({ phone }) => showThread(phone)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  quote: { gap: spacing.xs },
});
