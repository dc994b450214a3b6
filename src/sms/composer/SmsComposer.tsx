import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { type ComponentRef, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  type TextInput as NativeTextInput,
  View,
} from "react-native";

import { useCredit } from "../../credit/useCredit";
import { formatCents } from "../../i18n/formatting";
import { joinDetails } from "../../i18n/joinDetails";
import { ComposerCard } from "../../messages/composer/ComposerCard";
import type { Quote } from "../../rates/useQuote";
import { Chip } from "../../ui/Chip";
import { IconButton } from "../../ui/IconButton";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { TextInput } from "../../ui/TextInput";
import { TextSpan } from "../../ui/TextSpan";
import { MIN_TOUCH_SIZE, spacing } from "../../ui/theme/tokens";
import {
  MAX_SEGMENT_COUNT,
  measureSms,
  normalizeSmsBody,
} from "../segmentation";
import { EncodingNotice } from "./EncodingNotice";
import { setSmsDraft, useSmsDraft } from "./smsDraftStore";

interface SmsComposerProps {
  phone: string;
  quote: Quote | undefined;
  /** The input takes focus in a thread that has nothing to read. */
  isThreadEmpty: boolean;
  isSending: boolean;
  /** Omitted while nothing can be sent. The user can still write. */
  onSend?: (body: string) => void;
}

export function SmsComposer({
  phone,
  quote,
  isThreadEmpty,
  isSending,
  onSend,
}: SmsComposerProps) {
  const { t } = useTranslation("sms");
  const { data: credit } = useCredit();
  const text = useSmsDraft(phone);
  const body = normalizeSmsBody(text);
  const { segmentCount, remainingUnitCount } = measureSms(body);
  const costCents = segmentCount * (quote?.smsCents ?? 0);
  const isTooLong = segmentCount > MAX_SEGMENT_COUNT;
  const segments = t("composer.segments", { count: segmentCount });
  const setText = (newText: string) => setSmsDraft(phone, newText);
  const inputRef = useRef<ComponentRef<typeof NativeTextInput>>(null);

  useEffect(() => {
    if (isThreadEmpty) {
      inputRef.current?.focus();
    }
  }, [isThreadEmpty]);

  return (
    <ComposerCard>
      <View style={styles.content}>
        <TextInput
          ref={inputRef}
          multiline
          value={text}
          onChangeText={setText}
          aria-label={t("composer.placeholder")}
          placeholder={t("composer.placeholder")}
          style={styles.input}
        />
        <EncodingNotice text={text} onChangeText={setText} />
        {isTooLong && (
          <Text
            role="alert"
            variant="label"
            tone="danger"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t("composer.tooLong", { limit: MAX_SEGMENT_COUNT })}
          </Text>
        )}
      </View>
      <View style={styles.footer}>
        <View style={styles.summary}>
          <Chip
            label={joinDetails([segments, quote && formatCents(costCents)])}
            hue={isTooLong ? "danger" : "paid"}
          />
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {!isTooLong &&
              t("composer.remaining", { total: remainingUnitCount })}
            {credit && (
              <TextSpan
                tone={credit.balanceCents < costCents ? "danger" : "muted"}
              >
                {!isTooLong && t("separator", { ns: "common" })}
                {t("composer.balance", {
                  balance: formatCents(credit.balanceCents),
                })}
              </TextSpan>
            )}
          </Text>
        </View>
        {isSending ? (
          <Spinner style={styles.spinner} />
        ) : (
          <IconButton
            icon={ArrowUpIcon}
            label={t("send")}
            variant="filled"
            hue="paid"
            weight="bold"
            isDisabled={!onSend || body === "" || isTooLong}
            onPress={() => onSend?.(body)}
          />
        )}
      </View>
    </ComposerCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: 18, paddingTop: 14 },
  // Grows to six lines, or three at twice the text size, then scrolls.
  input: { maxHeight: 132 },
  footer: {
    flexDirection: "row",
    alignItems: "flex-end",
    padding: 6,
    paddingStart: spacing.lg,
  },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
