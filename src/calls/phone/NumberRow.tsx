import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/getErrorMessage";
import { isolateLeftToRight } from "../../i18n/direction";
import { joinDetails } from "../../i18n/joinDetails";
import { formatPhoneNumber } from "../../phone/phoneNumbers";
import { useQuote } from "../../rates/useQuote";
import { PhoneAvatar } from "../../ui/avatar/PhoneAvatar";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import type { RatedNumber } from "../call";
import { formatRate } from "./formatRate";

interface NumberRowProps {
  phone: string;
  name?: string;
  onSelect: (number: RatedNumber) => void;
}

/** A number that can be chosen once its rate is on screen. */
export function NumberRow({ phone, name, onSelect }: NumberRowProps) {
  const { t } = useTranslation("common");
  const { data: quote, error } = useQuote(phone);
  const formattedPhone = isolateLeftToRight(formatPhoneNumber(phone));
  const pendingText = error ? getErrorMessage(error) : t("loading");

  return (
    <ListRow
      leading={<PhoneAvatar size={48} />}
      title={name ?? formattedPhone}
      subtitle={
        <Text variant="secondary" tone={quote ? "paid" : "muted"}>
          {joinDetails([
            name && formattedPhone,
            quote ? formatRate(quote.perMinuteCents) : pendingText,
          ])}
        </Text>
      }
      isDisabled={!quote}
      onPress={() => quote && onSelect(quote)}
    />
  );
}
