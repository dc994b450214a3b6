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

export interface SendSmsOptions {
  quote: Quote;
  body: string;
  /** A question that the user must accept first. */
  confirmation?: "landline" | "priceChanged" | "resend";
}

/** Sends `body` at the quoted price and no other. Too little credit or a new price prompts the user. */
export async function sendSms({
  quote,
  body,
  confirmation,
}: SendSmsOptions): Promise<void> {
  const t = i18n.getFixedT(null, "sms");
  const expectedCostCents = measureSms(body).segmentCount * quote.smsCents;
  const cost = formatCents(expectedCostCents);
  const isConfirmed =
    !confirmation ||
    (await requestConfirmation({
      title: t(`confirmations.${confirmation}.title`),
      message: t(`confirmations.${confirmation}.message`, { cost }),
      confirmLabel: t("confirmations.submit", { cost }),
      isPaid: true,
    }));
  if (!isConfirmed) {
    return;
  }

  try {
    const record = await requestApi("post", "/sms", {
      body: { ...prepareSmsRequest(quote.phone, body), expectedCostCents },
    });
    confirmSmsRequest(record.id);
    storeNewSms(record);
  } catch (error) {
    if (hasErrorCode(error, "insufficient_credit")) {
      await promptForCredit(t("insufficientCredit", { cost }), quote.phone);
    } else if (hasErrorCode(error, "price_changed")) {
      const newQuote = await refreshQuote(quote.phone);
      await sendSms({ quote: newQuote, body, confirmation: "priceChanged" });
    } else {
      throw error;
    }
  }
}
