import { useMutation } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { hasErrorCode } from "../../api/ApiError";
import { useIsOffline } from "../../api/connectionStore";
import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { RequestErrorBanner } from "../../connection/RequestErrorBanner";
import { showErrorToast } from "../../connection/showErrorToast";
import { parsePhoneNumber } from "../../phone/phoneNumbers";
import { getRefusalMessage } from "../../rates/getRefusalMessage";
import { useQuote } from "../../rates/useQuote";
import { Screen } from "../../ui/Screen";
import { spacing } from "../../ui/theme/tokens";
import {
  type QuotedSms,
  requestSmsConfirmation,
  sendSms,
  type SmsConfirmation,
} from "../composer/sendSms";
import { SmsComposer } from "../composer/SmsComposer";
import { confirmSmsRequest } from "../composer/smsDraftStore";
import { useSmsRecords } from "../smsQueries";
import { SmsThreadHeader } from "./SmsThreadHeader";
import { SmsThreadNotice } from "./SmsThreadNotice";
import { SmsTimeline } from "./SmsTimeline";

export function SmsThreadScreen() {
  const { digits } = useLocalSearchParams<{ digits: string }>();
  const phone = parsePhoneNumber(`+${digits}`)?.phone;
  return phone ? (
    <SmsThread key={phone} phone={phone} />
  ) : (
    <Redirect href="/sms/new" />
  );
}

function SmsThread({ phone }: { phone: string }) {
  const isOffline = useIsOffline();
  const {
    data: quote,
    error: quoteError,
    refetch: refetchQuote,
  } = useQuote(phone);
  const recordsQuery = useSmsRecords(phone);
  const records = recordsQuery.data;
  const { mutate, isPending } = useMutation({
    mutationFn: sendSms,
    onError: showErrorToast,
  });

  // An SMS whose response was lost appears here after the next synchronization.
  useEffect(
    () => records?.forEach(({ id }) => confirmSmsRequest(id)),
    [records],
  );

  async function submitSms(sms: QuotedSms, confirmation?: SmsConfirmation) {
    if (!confirmation || (await requestSmsConfirmation(sms, confirmation))) {
      mutate(sms);
    }
  }

  function createSendHandler(confirmation?: SmsConfirmation) {
    return quote && !isOffline && !isPending
      ? (body: string) => void submitSms({ quote, body }, confirmation)
      : undefined;
  }

  return (
    <Screen hasCustomBottomInset header={<SmsThreadHeader phone={phone} />}>
      <ConnectionBanner />
      {quoteError && !hasErrorCode(quoteError, "offline") && (
        <View style={styles.error}>
          <RequestErrorBanner
            error={quoteError}
            onRetry={
              getRefusalMessage(quoteError)
                ? undefined
                : () => void refetchQuote()
            }
          />
        </View>
      )}
      <View style={styles.timeline}>
        <SmsTimeline
          header={<SmsThreadNotice phone={phone} quote={quote} />}
          recordsQuery={recordsQuery}
          onResend={createSendHandler("resend")}
        />
      </View>
      <SmsComposer
        phone={phone}
        quote={quote}
        isThreadEmpty={records?.length === 0}
        isSending={isPending}
        onSend={createSendHandler(
          quote?.lineType === "landline" ? "landline" : undefined,
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  timeline: { flex: 1 },
});
