import { hasErrorCode } from "../../api/ApiError";
import { requestApi } from "../../api/client";
import { promptForCredit } from "../../credit/purchase/buyCreditStore";
import { formatCents } from "../../i18n/formatting";
import { i18n } from "../../i18n/i18n";
import { type Quote, refreshQuote } from "../../rates/useQuote";
import { requestConfirmation } from "../../ui/overlays/dialogStore";
import { measureSms } from "../segmentation";
import { storeNewSms } from "../smsQueries";
import { confirmSmsRequest, prepareSmsRequest } from "./smsDraftStore";

export interface QuotedSms {
  quote: Quote;
  body: string;
}

export type SmsConfirmation = "landline" | "priceChanged" | "resend";

function getCostCents({ quote, body }: QuotedSms): number {
  return measureSms(body).segmentCount * quote.smsCents;
}

/** Resolves with whether the user accepts sending `sms` at its price. */
export function requestSmsConfirmation(
  sms: QuotedSms,
  confirmation: SmsConfirmation,
): Promise<boolean> {
  const t = i18n.getFixedT(null, "sms");
  const cost = formatCents(getCostCents(sms));
  return requestConfirmation({
    title: t(`confirmations.${confirmation}.title`),
    message: t(`confirmations.${confirmation}.message`, { cost }),
    confirmLabel: t("confirmations.submit", { cost }),
    isPaid: true,
  });
}

/** Sends `sms` at the quoted price and no other. Too little credit or a new price prompts the user. */
export async function sendSms(sms: QuotedSms): Promise<void> {
  const { quote, body } = sms;
  const expectedCostCents = getCostCents(sms);
  try {
    const record = await requestApi("post", "/sms", {
      body: { ...prepareSmsRequest(quote.phone, body), expectedCostCents },
    });
    confirmSmsRequest(record.id);
    storeNewSms(record);
  } catch (error) {
    if (hasErrorCode(error, "insufficient_credit")) {
      const cost = formatCents(expectedCostCents);
      void promptForCredit(
        i18n.t("insufficientCredit", { ns: "sms", cost }),
        quote.phone,
      );
    } else if (hasErrorCode(error, "price_changed")) {
      const requotedSms = { quote: await refreshQuote(quote.phone), body };
      if (await requestSmsConfirmation(requotedSms, "priceChanged")) {
        await sendSms(requotedSms);
      }
    } else {
      throw error;
    }
  }
}
