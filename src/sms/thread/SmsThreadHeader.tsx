import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { useTranslation } from "react-i18next";

import { useContactName } from "../../contacts/useContactName";
import { openKeypad } from "../../dialer/openKeypad";
import { isolateLeftToRight } from "../../i18n/direction";
import { joinDetails } from "../../i18n/joinDetails";
import { formatPhoneNumber } from "../../phone/phoneNumbers";
import { PhoneAvatar } from "../../ui/avatar/PhoneAvatar";
import { IconButton } from "../../ui/IconButton";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { useIsNarrowScreen } from "../../ui/useIsNarrowScreen";

export function SmsThreadHeader({ phone }: { phone: string }) {
  const { t } = useTranslation(["sms", "contacts"]);
  const contactName = useContactName(phone);
  const number = isolateLeftToRight(formatPhoneNumber(phone));
  // On a narrow screen, the avatar would truncate the number.
  const hasAvatar = !useIsNarrowScreen();

  return (
    <ScreenHeader
      hasDivider
      leading={hasAvatar && <PhoneAvatar size={40} />}
      title={contactName ?? number}
      subtitle={joinDetails([contactName && number, t("label")])}
      actions={
        <IconButton
          icon={PhoneIcon}
          label={t("contacts:actions.callPhone")}
          onPress={() => openKeypad(phone)}
        />
      }
    />
  );
}
