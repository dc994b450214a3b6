import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatCents, formatTime } from "../../i18n/formatting";
import { Icon } from "../../ui/Icon";
import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import type { SmsRecord } from "../smsQueries";

const STATUS_ICONS = {
  queued: { icon: ClockIcon, tone: "muted" },
  sent: { icon: CheckIcon, tone: "muted" },
  delivered: { icon: ChecksIcon, tone: "paid", weight: "bold" },
  failed: { icon: WarningCircleIcon, tone: "danger", weight: "fill" },
} as const;

interface SmsBubbleProps {
  record: SmsRecord;
  onResend?: (body: string) => void;
}

export function SmsBubble({ record, onResend }: SmsBubbleProps) {
  const { t } = useTranslation("sms");
  const styles = useStyles();
  const isFailed = record.status === "failed";

  return (
    <View testID="sms" style={styles.row}>
      <View style={styles.bubble}>
        <UserText selectable text={record.body} align="content" />
      </View>
      <View style={styles.status}>
        <View style={styles.statusLine}>
          <Icon size={16} {...STATUS_ICONS[record.status]} />
          <Text
            variant="caption"
            tone={isFailed ? "danger" : "muted"}
            align="end"
            style={styles.statusText}
          >
            {t(isFailed ? "thread.refunded" : "thread.charged", {
              status: t(`status.${record.status}`),
              time: formatTime(record.createdAt),
              cost: formatCents(record.costCents),
            })}
          </Text>
        </View>
        {isFailed && (
          <ScalePressable
            disabled={!onResend}
            onPress={() => onResend?.(record.body)}
            style={styles.resend}
          >
            <Text variant="label" tone={onResend ? "accent" : "muted"}>
              {t("thread.resend")}
            </Text>
          </ScalePressable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: "flex-end",
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  bubble: {
    maxWidth: "80%",
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.bubble,
    borderBottomEndRadius: radii.small,
    backgroundColor: colors.paid.soft,
  },
  status: {
    alignSelf: "stretch",
    minHeight: 28,
    paddingTop: spacing.xs,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.xs,
  },
  statusLine: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  statusText: { flexShrink: 1 },
  resend: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    // The touch target extends beyond the line without making it taller.
    marginVertical: -10,
    paddingVertical: spacing.md,
    paddingStart: spacing.xs,
  },
}));
