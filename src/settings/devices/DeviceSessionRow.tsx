import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatListTimestamp } from "../../i18n/formatting";
import { Button } from "../../ui/Button";
import { IconCircle } from "../../ui/IconCircle";
import { requestConfirmation } from "../../ui/overlays/dialogStore";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import {
  type DeviceSession,
  useDeviceSessionRevocation,
} from "./useDeviceSessions";

export function DeviceSessionRow({ session }: { session: DeviceSession }) {
  const { t } = useTranslation("settings");
  const revocation = useDeviceSessionRevocation(session.id);
  const name = session.deviceName ?? t("devices.unnamed");

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t("devices.revokeTitle", { name }),
      message: t("devices.revokeMessage"),
      confirmLabel: t("signOut.action"),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate();
    }
  }

  return (
    <View style={styles.row}>
      <IconCircle
        icon={DeviceMobileIcon}
        size={44}
        hue={session.isCurrent ? "accent" : "neutral"}
      />
      <View style={styles.texts}>
        <UserText text={name} variant="bodyStrong" numberOfLines={2} />
        {session.systemName !== null && (
          <UserText
            text={session.systemName}
            variant="secondary"
            tone="muted"
            numberOfLines={1}
          />
        )}
        <Text variant="caption" tone={session.isCurrent ? "success" : "muted"}>
          {session.isCurrent
            ? t("devices.activeNow")
            : t("devices.lastActive", {
                time: formatListTimestamp(session.lastActiveAt),
              })}
        </Text>
      </View>
      {!session.isCurrent && (
        <Button
          variant="soft"
          hue="danger"
          size="small"
          label={t("signOut.action")}
          accessibilityLabel={t("devices.revoke", { name })}
          isLoading={revocation.isPending}
          onPress={() => void confirmRevocation()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1, flexBasis: 120 },
});
