import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useCurrentUser } from "../auth/sessionStore";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { LtrText } from "../ui/LtrText";
import { QrCode } from "../ui/QrCode";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Text } from "../ui/Text";
import { spacing } from "../ui/theme/tokens";
import { UserText } from "../ui/UserText";
import { createPinLink, formatPin } from "./pin";
import { PinActions } from "./PinActions";
import { sharePin } from "./sharePin";

const AVATAR_SIZE = 80;
const MAX_CODE_SIZE = 280;
const CODE_WIDTH_RATIO = 0.7;

export function QrCodeScreen() {
  const { t } = useTranslation("profile");
  const user = useCurrentUser();
  const codeSize = Math.min(
    Math.round(useSafeAreaFrame().width * CODE_WIDTH_RATIO),
    MAX_CODE_SIZE,
  );

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader title={t("pin.qrCodeTitle")} />}
      footer={
        <Button
          icon={ExportIcon}
          label={t("pin.share")}
          onPress={() => sharePin(user.pin)}
        />
      }
      style={styles.content}
    >
      <Card style={styles.card}>
        <UserAvatar
          userId={user.id}
          photoUrl={user.avatarUrl}
          size={AVATAR_SIZE}
          style={styles.avatar}
        />
        <UserText
          text={user.displayName}
          variant="heading"
          align="center"
          numberOfLines={2}
        />
        <View accessible role="img" aria-label={t("pin.qrCodeTitle")}>
          <QrCode value={createPinLink(user.pin)} size={codeSize} />
        </View>
        <View style={styles.pin}>
          <LtrText variant="pin">{formatPin(user.pin)}</LtrText>
          <PinActions />
        </View>
      </Card>
      <Text variant="secondary" tone="muted" align="center">
        {t("pin.description")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: "center",
    gap: spacing.lg,
    paddingTop: AVATAR_SIZE / 2,
  },
  card: {
    alignItems: "center",
    gap: spacing.md,
    paddingTop: 0,
    paddingBottom: spacing.md,
  },
  avatar: { marginTop: -AVATAR_SIZE / 2 },
  pin: { alignItems: "center" },
});
