import { useMutation, type UseQueryResult } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "../api/ApiError";
import { requestApi } from "../api/client";
import { useIsOffline } from "../api/connectionStore";
import { useStartPhoneCall } from "../calls/useStartPhoneCall";
import { showErrorToast } from "../connection/showErrorToast";
import { promptForCredit } from "../credit/purchase/buyCreditStore";
import { useCredit } from "../credit/useCredit";
import { formatCents } from "../i18n/formatting";
import { type Quote, refreshQuote } from "../rates/useQuote";
import { openSmsThread } from "../sms/openSmsThread";
import { requestConfirmation } from "../ui/overlays/dialogStore";
import { showToast } from "../ui/overlays/toastStore";
import { type DialEntry, isEmergencyNumber, resolvePhone } from "./dialString";
import { setDialString } from "./keypadStore";

export function useKeypadActions(
  entry: DialEntry,
  quoteQuery: UseQueryResult<Quote>,
) {
  const { t } = useTranslation(["dialer", "errors"]);
  const startPhoneCall = useStartPhoneCall();
  const { data: credit } = useCredit();
  const isOffline = useIsOffline();
  const isEmergency = isEmergencyNumber(entry, isOffline);
  const { dialString, region } = entry;

  /** Dials at the rate that the user has seen, and at no other. */
  async function dialQuotedNumber({ phone, perMinuteCents, free }: Quote) {
    const creditMessage = t("insufficientCredit", {
      price: formatCents(perMinuteCents),
    });
    if (!free && credit && credit.balanceCents < perMinuteCents) {
      void promptForCredit(creditMessage, phone);
      return;
    }
    try {
      await startPhoneCall({ phone, perMinuteCents });
    } catch (error) {
      if (hasErrorCode(error, "insufficient_credit")) {
        void promptForCredit(creditMessage, phone);
      } else if (hasErrorCode(error, "price_changed")) {
        await confirmNewRate(await refreshQuote(phone));
      } else {
        throw error;
      }
    }
  }

  async function confirmNewRate(quote: Quote): Promise<void> {
    const price = formatCents(quote.perMinuteCents);
    const isConfirmed = await requestConfirmation({
      title: t("rateChanged.title"),
      message: t("rateChanged.message", { price }),
      confirmLabel: t("call"),
      isPaid: true,
    });
    if (isConfirmed) {
      await dialQuotedNumber(quote);
    }
  }

  /** With no rate on screen, Call only fetches one. The server says why if the number has none. */
  async function showRate() {
    const { phone } = await requestApi("get", "/rates/quote", {
      query: { phone: dialString, region },
    });
    setDialString(phone);
    await refreshQuote(phone);
  }

  async function offerSystemDialer() {
    const isConfirmed = await requestConfirmation({
      title: t("emergency.title"),
      message: t("errors:emergency_number"),
      confirmLabel: t("emergency.openDialer"),
    });
    if (isConfirmed) {
      await openURL(`tel:${dialString}`).catch(() =>
        showToast({ message: t("emergency.noDialer"), kind: "error" }),
      );
    }
  }

  const dialing = useMutation({
    mutationFn: () =>
      quoteQuery.isSuccess ? dialQuotedNumber(quoteQuery.data) : showRate(),
    onError: (error) =>
      hasErrorCode(error, "emergency_number")
        ? offerSystemDialer()
        : showErrorToast(error),
  });

  function dialNumber() {
    if (dialString === "") {
      showToast({ message: t("placeholder") });
    } else if (isEmergency) {
      void offerSystemDialer();
    } else {
      dialing.mutate();
    }
  }

  function writeSms() {
    const phone = resolvePhone(entry);
    if (phone) {
      openSmsThread(phone);
    } else if (dialString === "") {
      router.navigate("/sms/new");
    } else {
      showToast({ message: t("errors:invalid_phone"), kind: "error" });
    }
  }

  return {
    canDial: !isOffline || isEmergency,
    dialNumber,
    isDialing: dialing.isPending,
    writeSms,
  };
}
