import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { Button } from "../ui/Button";
import { LtrText } from "../ui/LtrText";
import { Sheet } from "../ui/overlays/Sheet";
import { QrCode } from "../ui/QrCode";
import { spacing } from "../ui/theme/tokens";
import { createPinLink, formatPin } from "./pin";
import { sharePin } from "./sharePin";

interface PinSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The user's QR code at a size that another phone scans easily. */
export function PinSheet({ isOpen, onClose }: PinSheetProps) {
  const { t } = useTranslation("profile");
  const { pin } = useCurrentUser();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("pin.title")}
      description={t("pin.description")}
    >
      <View style={styles.code}>
        <QrCode value={createPinLink(pin)} size={240} />
        <LtrText variant="pin">{formatPin(pin)}</LtrText>
      </View>
      <Button
        icon={ExportIcon}
        label={t("pin.share")}
        onPress={() => sharePin(pin)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    alignItems: "center",
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
});
