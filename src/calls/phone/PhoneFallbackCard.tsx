import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { useTranslation } from "react-i18next";

import { useContactPhone } from "../../contacts/useContactPhone";
import { openKeypad } from "../../dialer/openKeypad";
import { formatCents } from "../../i18n/formatting";
import { useQuote } from "../../rates/useQuote";
import { openSmsThread } from "../../sms/openSmsThread";
import { SettingsGroup } from "../../ui/settings/SettingsGroup";
import { SettingsRow } from "../../ui/settings/SettingsRow";
import { dismissEndedCall } from "../callActions";
import { formatRate } from "./formatRate";

/** Offers the phone network for a contact who did not answer in the app. */
export function PhoneFallbackCard({ userId }: { userId: string }) {
  const { t } = useTranslation("calls");
  const { data: quote } = useQuote(useContactPhone(userId));

  if (!quote) return null;
  return (
    <SettingsGroup>
      <SettingsRow
        icon={DeviceMobileIcon}
        iconHue={quote.free ? "accent" : "paid"}
        label={t("fallback.call")}
        description={formatRate(quote.perMinuteCents)}
        onPress={() => {
          dismissEndedCall();
          openKeypad(quote.phone);
        }}
      />
      <SettingsRow
        icon={ChatTextIcon}
        iconHue="paid"
        label={t("fallback.sms")}
        description={formatCents(quote.smsCents)}
        onPress={() => {
          dismissEndedCall();
          openSmsThread(quote.phone);
        }}
      />
    </SettingsGroup>
  );
}
