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
import { useIsCompactLayout } from "../ui/useIsCompactLayout";
import { createPinLink, formatPin } from "./pin";
import { PinActions } from "./PinActions";

export function PinCard() {
  const { t } = useTranslation("profile");
  const { pin } = useCurrentUser();
  const isCompactLayout = useIsCompactLayout();

  return (
    <Card style={styles.card}>
      <View style={[styles.row, isCompactLayout && styles.compactRow]}>
        <View
          style={[styles.details, !isCompactLayout && styles.regularDetails]}
        >
          <Text variant="label" tone="muted">
            {t("pin.title")}
          </Text>
          <LtrText variant="pin" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatPin(pin)}
          </LtrText>
          {!isCompactLayout && <PinActions />}
        </View>
        <ScalePressable
          aria-label={t("pin.showQrCode")}
          onPress={() => router.navigate("/my-qr-code")}
        >
          <QrCode value={createPinLink(pin)} size={isCompactLayout ? 64 : 92} />
        </ScalePressable>
      </View>
      {isCompactLayout && <PinActions />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  compactRow: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  details: { flex: 1 },
  regularDetails: { paddingTop: spacing.sm },
});
