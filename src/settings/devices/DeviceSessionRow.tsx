import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatListTimestamp } from "../../i18n/formatting";
import { Divider } from "../../ui/Divider";
import { IconButton } from "../../ui/IconButton";
import { IconCircle } from "../../ui/IconCircle";
import { ListRow } from "../../ui/ListRow";
import { requestConfirmation } from "../../ui/overlays/dialogStore";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import {
  type DeviceSession,
  useDeviceSessionRevocation,
} from "./useDeviceSessions";

const ICON_SIZE = 44;

export function DeviceSessionRow({ session }: { session: DeviceSession }) {
  const { t } = useTranslation("settings");
  const revocation = useDeviceSessionRevocation(session.id);
  const name = session.deviceName ?? t("devices.unnamed");

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t("devices.revokeTitle", { name }),
      message: t("devices.revokeMessage"),
      confirmLabel: t("devices.revokeConfirm"),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate();
    }
  }

  return (
    <>
      <Divider style={styles.divider} />
      <ListRow
        leading={
          <IconCircle
            icon={DeviceMobileIcon}
            size={ICON_SIZE}
            hue={session.isCurrent ? "accent" : "neutral"}
          />
        }
        title={name}
        titleLineCount={2}
        subtitle={
          <>
            {session.systemName !== null && (
              <UserText
                text={session.systemName}
                variant="secondary"
                tone="muted"
                numberOfLines={1}
              />
            )}
            <Text
              variant="caption"
              tone={session.isCurrent ? "success" : "muted"}
            >
              {session.isCurrent
                ? t("devices.activeNow")
                : t("devices.lastActive", {
                    time: formatListTimestamp(session.lastActiveAt),
                  })}
            </Text>
          </>
        }
        actions={
          !session.isCurrent && (
            <IconButton
              icon={SignOutIcon}
              label={t("devices.revoke", { name })}
              variant="soft"
              hue="danger"
              weight="bold"
              isDirectional
              isDisabled={revocation.isPending}
              onPress={() => void confirmRevocation()}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginStart: spacing.lg + ICON_SIZE + spacing.md },
});
