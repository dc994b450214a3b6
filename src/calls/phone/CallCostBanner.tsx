import { WalletIcon } from "phosphor-react-native/src/icons/Wallet";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openBuyCredit } from "../../credit/purchase/buyCreditStore";
import { useCredit } from "../../credit/useCredit";
import { formatCents, formatDuration } from "../../i18n/formatting";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { useIsNarrowScreen } from "../../ui/useIsNarrowScreen";
import type { LiveCall } from "../callStore";
import { CUTOFF_WARNING_SECONDS, getCallUsage } from "../callUsage";
import { useElapsedSeconds } from "../useElapsedSeconds";

/** The running cost and remaining time of the numbers that the user pays for. */
export function CallCostBanner({ call }: { call: LiveCall }) {
  const { t } = useTranslation("calls");
  const isNarrowScreen = useIsNarrowScreen();
  const balanceCents = useCredit().data?.balanceCents ?? 0;
  const ageSeconds = useElapsedSeconds(call.receivedAtMs);
  const { costCents, perMinuteCents, remainingSeconds } = getCallUsage(
    call,
    ageSeconds,
  );

  if (remainingSeconds === null) return null;

  const isEnding = remainingSeconds <= CUTOFF_WARNING_SECONDS;
  const hue = isEnding ? "warning" : "paid";
  const finalCostCents = getCallUsage(
    call,
    ageSeconds + remainingSeconds,
  ).costCents;
  // With enough credit for another minute, only a daily limit can be ending the call.
  const needsCredit =
    perMinuteCents > 0 && balanceCents - finalCostCents < perMinuteCents;
  const cost =
    perMinuteCents > 0
      ? t("cost.soFar", { cost: formatCents(costCents) })
      : t("cost.free");

  return (
    <Card hue={hue} style={styles.card}>
      {!isNarrowScreen && (
        <Icon
          icon={isEnding ? WarningIcon : WalletIcon}
          size={20}
          tone={hue}
          weight="fill"
        />
      )}
      <View style={styles.texts}>
        <Text
          variant={isNarrowScreen ? "secondaryStrong" : "bodyStrong"}
          tone={hue}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {isEnding
            ? t("cost.endsIn", { time: formatDuration(remainingSeconds) })
            : cost}
        </Text>
        {isEnding && (
          <Text
            role="alert"
            variant="caption"
            tone={hue}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {needsCredit ? cost : t("cost.dailyLimit")}
          </Text>
        )}
      </View>
      {isEnding ? (
        needsCredit && (
          <Button
            label={t("actions.topUp")}
            hue="paid"
            size="small"
            onPress={openBuyCredit}
          />
        )
      ) : (
        <Text
          variant="secondary"
          tone={hue}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t("cost.minutesLeft", { value: Math.floor(remainingSeconds / 60) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 44,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    columnGap: 10,
    paddingVertical: 6,
  },
  texts: { flexGrow: 1, flexBasis: 96 },
});
