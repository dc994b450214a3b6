import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePhoneTitle } from "../contacts/useContactName";
import { rowStyles } from "../conversations/list/rowStyles";
import { RowTimestamp } from "../conversations/list/RowTimestamp";
import { formatListTimestamp } from "../i18n/formatting";
import { useCurrentDay } from "../i18n/useCurrentDay";
import { PhoneAvatar } from "../ui/avatar/PhoneAvatar";
import { HighlightPressable } from "../ui/HighlightPressable";
import { Text } from "../ui/Text";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { radii, spacing } from "../ui/theme/tokens";
import { UserText } from "../ui/UserText";
import { openSmsThread } from "./openSmsThread";
import type { SmsRecord } from "./smsQueries";

export function SmsThreadRow({ latestRecord }: { latestRecord: SmsRecord }) {
  const { t } = useTranslation("sms");
  const styles = useStyles();
  useCurrentDay();
  const { to, body, status, createdAt } = latestRecord;
  const title = usePhoneTitle(to);
  const statusLabel = t(`status.${status}`);
  const timestamp = formatListTimestamp(createdAt);

  return (
    <HighlightPressable
      aria-label={[title, t("label"), statusLabel, body, timestamp].join(", ")}
      onPress={() => openSmsThread(to)}
      style={rowStyles.row}
    >
      <PhoneAvatar size={52} />
      <View style={rowStyles.lines}>
        <View style={rowStyles.line}>
          <UserText
            text={title}
            variant="bodyStrong"
            numberOfLines={1}
            style={styles.truncated}
          />
          <View style={styles.badge}>
            <Text variant="badge" tone="paid">
              {t("label")}
            </Text>
          </View>
          <RowTimestamp text={timestamp} />
        </View>
        <View style={styles.preview}>
          <Text
            variant="secondary"
            tone={status === "failed" ? "danger" : "muted"}
            style={styles.status}
          >
            {statusLabel + t("separator", { ns: "common" }).trimEnd()}
          </Text>
          <UserText
            text={body}
            variant="secondary"
            tone="muted"
            numberOfLines={1}
            style={styles.truncated}
          />
        </View>
      </View>
    </HighlightPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    marginEnd: "auto",
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.paid.soft,
  },
  preview: { flexDirection: "row", gap: spacing.xs },
  status: { flexShrink: 0 },
  truncated: { flexShrink: 1 },
}));
