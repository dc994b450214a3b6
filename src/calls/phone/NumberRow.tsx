import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../api/getErrorMessage";
import { isolateLeftToRight } from "../../i18n/direction";
import { formatPhoneNumber } from "../../phone/phoneNumbers";
import { useQuote } from "../../rates/useQuote";
import { PhoneAvatar } from "../../ui/avatar/PhoneAvatar";
import { ListRow } from "../../ui/ListRow";
import { LtrText } from "../../ui/LtrText";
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
  const formattedPhone = formatPhoneNumber(phone);
  const pendingText = error ? getErrorMessage(error) : t("loading");
  const rateTone = quote?.free ? "accent" : "paid";

  return (
    <ListRow
      leading={<PhoneAvatar size={48} />}
      title={name ?? isolateLeftToRight(formattedPhone)}
      subtitle={
        <>
          {name && (
            <LtrText variant="secondary" tone="muted">
              {formattedPhone}
            </LtrText>
          )}
          <Text variant="secondary" tone={quote ? rateTone : "muted"}>
            {quote ? formatRate(quote.perMinuteCents) : pendingText}
          </Text>
        </>
      }
      isDisabled={!quote}
      onPress={() => quote && onSelect(quote)}
    />
  );
}
