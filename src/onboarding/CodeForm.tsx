import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { hasErrorCode } from "../api/ApiError";
import { getErrorMessage } from "../api/getErrorMessage";
import { RequestErrorBanner } from "../connection/RequestErrorBanner";
import { formatDuration } from "../i18n/formatting";
import { useServices } from "../services/useServices";
import { Button } from "../ui/Button";
import { triggerHaptic } from "../ui/haptics";
import { showToast } from "../ui/overlays/toastStore";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme/tokens";
import { CodeInput } from "./CodeInput";
import { CODE_LENGTH } from "./parseCodeInput";
import { requestCode, verifyCode } from "./signIn";
import type { CodeRequest } from "./signInStore";
import { useRemainingSeconds } from "./useRemainingSeconds";
import { useAnnouncement } from "../ui/useAnnouncement";

function isCodeRejection(error: unknown): boolean {
  return hasErrorCode(error, "code_incorrect", "code_expired");
}

export function CodeForm({ phone, resendAtMs }: CodeRequest) {
  const { t } = useTranslation("auth");
  const services = useServices();
  const resendSeconds = useRemainingSeconds(resendAtMs);
  const [code, setCode] = useState("");

  const verification = useMutation({
    mutationFn: (completeCode: string) =>
      verifyCode(services, phone, completeCode),
    onError: (error) => {
      if (isCodeRejection(error)) {
        triggerHaptic("error");
        setCode("");
      }
    },
  });
  const resend = useMutation({
    mutationFn: () => requestCode(phone),
    onMutate: () => verification.reset(),
    onSuccess: () => {
      setCode("");
      showToast({ message: t("code.resent"), kind: "success" });
    },
  });
  const isRejected = isCodeRejection(verification.error);
  useAnnouncement(isRejected ? getErrorMessage(verification.error) : null);

  function changeCode(newCode: string) {
    if (verification.isPending || newCode === code) {
      return;
    }
    setCode(newCode);
    resend.reset();
    verification.reset();
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode);
    }
  }

  return (
    <View style={styles.form}>
      <CodeInput value={code} isInvalid={isRejected} onChange={changeCode} />
      {verification.isPending && <Spinner />}
      {isRejected ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="bodyStrong"
          tone="danger"
          align="center"
        >
          {getErrorMessage(verification.error)}
        </Text>
      ) : (
        <RequestErrorBanner
          error={verification.error}
          onRetry={() => verification.mutate(code)}
        />
      )}
      <RequestErrorBanner error={resend.error} />
      {resendSeconds > 0 ? (
        <Text variant="secondary" tone="muted" align="center">
          {t("code.resendCountdown", { time: formatDuration(resendSeconds) })}
        </Text>
      ) : (
        <Button
          variant="text"
          size="medium"
          label={t("code.resend")}
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
