import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../auth/sessionStore";
import { getQuoteCountry } from "../rates/describeDestination";
import { useQuote } from "../rates/useQuote";
import { countAffordableUnits } from "./countAffordableUnits";
import { useCredit } from "./useCredit";

/** Says what `creditCents` buys for `destinationPhone`, the user's usual destination, or else their own country. */
export function useCreditEstimate(
  creditCents: number,
  destinationPhone?: string,
): string | undefined {
  const { t } = useTranslation("credit");
  const { phone: ownPhone } = useCurrentUser();
  const { data: credit } = useCredit();
  const { data: quote } = useQuote(
    credit && (destinationPhone ?? credit.usualPhone ?? ownPhone),
  );

  if (!quote || creditCents <= 0) {
    return undefined;
  }
  const { perMinuteCents, smsCents, lineType } = quote;
  const minutes =
    perMinuteCents > 0 &&
    t("estimate.minutes", {
      total: countAffordableUnits(creditCents, perMinuteCents),
    });
  const sms =
    smsCents > 0 &&
    t("estimate.sms", { total: countAffordableUnits(creditCents, smsCents) });
  const amount =
    minutes && sms ? t("estimate.either", { minutes, sms }) : minutes || sms;
  const { flag } = getQuoteCountry(quote);
  return amount ? t(`estimate.${lineType}`, { amount, flag }) : undefined;
}
