import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDuration } from "../i18n/formatting";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme/tokens";

/** Only the title is a live region, so that screen readers do not announce every second. */
export function LockoutNotice({
  remainingSeconds,
}: {
  remainingSeconds: number;
}) {
  const { t } = useTranslation("auth");

  return (
    <Card hue="warning" style={styles.card}>
      <Icon icon={HourglassMediumIcon} tone="warning" weight="fill" />
      <View style={styles.texts}>
        <Text
          role="alert"
          aria-live="polite"
          variant="bodyStrong"
          tone="warning"
        >
          {t("lockout.title")}
        </Text>
        <Text variant="secondary" tone="warning">
          {t("lockout.countdown", { time: formatDuration(remainingSeconds) })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
