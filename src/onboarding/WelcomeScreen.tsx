import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { hasErrorCode } from "../api/ApiError";
import { RequestErrorBanner } from "../connection/RequestErrorBanner";
import type { PhoneEntry } from "../phone/phoneEntry";
import { PhoneNumberField } from "../phone/PhoneNumberField";
import { parsePhoneNumber } from "../phone/phoneNumbers";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../ui/text/typography";
import { useIsLargeText } from "../ui/text/useIsLargeText";
import { spacing } from "../ui/theme/tokens";
import { LanguageSwitch } from "./LanguageSwitch";
import { LockoutNotice } from "./LockoutNotice";
import { requestCode } from "./signIn";
import { setPhoneEntry, useSignInStore } from "./signInStore";
import { useLockoutSeconds } from "./useLockoutSeconds";
import { WelcomeIllustration } from "./WelcomeIllustration";

export function WelcomeScreen() {
  const { t } = useTranslation(["auth", "common"]);
  const isLargeText = useIsLargeText();
  const phoneEntry = useSignInStore((state) => state.phoneEntry);
  const phone = parsePhoneNumber(phoneEntry.digits, phoneEntry.region)?.phone;
  const lockoutSeconds = useLockoutSeconds(phone);
  const [isValidationVisible, setIsValidationVisible] = useState(false);
  const codeRequest = useMutation({ mutationFn: requestCode });
  const validationMessage = t(
    phoneEntry.digits ? "welcome.phoneInvalid" : "welcome.phoneMissing",
  );

  function changePhoneEntry(entry: PhoneEntry) {
    setPhoneEntry(entry);
    setIsValidationVisible(false);
    codeRequest.reset();
  }

  function submitPhone() {
    setIsValidationVisible(!phone);
    if (phone && !codeRequest.isPending) {
      Keyboard.dismiss();
      codeRequest.mutate(phone, { onSuccess: () => router.navigate("/code") });
    }
  }

  const footer = (
    <>
      <Button
        label={t("welcome.sendCode")}
        isLoading={codeRequest.isPending}
        isDisabled={lockoutSeconds > 0}
        onPress={submitPhone}
      />
      <Text
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="caption"
        tone="muted"
        align="center"
      >
        {t("welcome.smsNotice")}
      </Text>
    </>
  );

  return (
    <Screen isScrollable isPadded footer={footer} style={styles.content}>
      {isLargeText ? <View style={styles.spacer} /> : <WelcomeIllustration />}
      <LanguageSwitch style={styles.languageSwitch} />
      <View style={styles.introduction}>
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          align="center"
        >
          {t("common:appName")}
        </Text>
        <Text
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          tone="muted"
          align="center"
        >
          {t("welcome.tagline")}
        </Text>
      </View>
      <View style={styles.form}>
        <PhoneNumberField
          value={phoneEntry}
          error={isValidationVisible ? validationMessage : null}
          onChange={changePhoneEntry}
          onSubmit={submitPhone}
        />
        {lockoutSeconds > 0 && (
          <LockoutNotice remainingSeconds={lockoutSeconds} />
        )}
        {!hasErrorCode(codeRequest.error, "sign_in_locked") && (
          <RequestErrorBanner error={codeRequest.error} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: 0 },
  spacer: { flexGrow: 1, minHeight: spacing.xxxl },
  languageSwitch: { position: "absolute", top: 0, end: spacing.gutter },
  introduction: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  // Leaves room for a message, so that the field stays in place when one appears.
  form: { minHeight: 190, gap: spacing.sm },
});
