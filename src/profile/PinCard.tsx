import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { Card } from "../ui/Card";
import { LtrText } from "../ui/LtrText";
import { QrCode } from "../ui/QrCode";
import { ScalePressable } from "../ui/ScalePressable";
import { Text } from "../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../ui/text/typography";
import { spacing } from "../ui/theme/tokens";
import { createPinLink, formatPin } from "./pin";
import { PinActions } from "./PinActions";

export function PinCard() {
  const { t } = useTranslation("profile");
  const { pin } = useCurrentUser();

  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <Text variant="label" tone="muted">
          {t("pin.title")}
        </Text>
        <LtrText variant="pin" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatPin(pin)}
        </LtrText>
        <PinActions />
      </View>
      <ScalePressable
        aria-label={t("pin.showQrCode")}
        onPress={() => router.navigate("/my-qr-code")}
      >
        <QrCode value={createPinLink(pin)} size={92} />
      </ScalePressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  details: { flex: 1, paddingTop: spacing.sm },
});
