import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../../src/auth/sessionStore";
import { createPinLink } from "../../src/profile/pin";
import type { QrScannerProps } from "../../src/services/QrScanner";
import { Button } from "../../src/ui/Button";
import { themes } from "../../src/ui/theme/themes";
import { spacing } from "../../src/ui/theme/tokens";

const DEMO_USER_PIN = "RBN23456";

/** The buttons simulate a QR code in front of the camera, or a camera failure. */
export function FakeQrScanner({ onScan, onError }: QrScannerProps) {
  const textsByLabel = {
    "Scan Robin’s code": createPinLink(DEMO_USER_PIN),
    "Scan my own code": createPinLink(useCurrentUser().pin),
    "Scan an old code": createPinLink("ZZZZ9999"),
    "Scan a website": "https://example.com",
  };
  return (
    <View style={styles.camera}>
      {Object.entries(textsByLabel).map(([label, text]) => (
        <Button
          key={label}
          label={label}
          variant="soft"
          size="small"
          onPress={() => onScan(text)}
        />
      ))}
      <View style={styles.footer}>
        <Button
          label="Simulate a failure"
          variant="soft"
          hue="danger"
          size="small"
          onPress={onError}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  camera: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: themes.dark.colors.pressed,
  },
  footer: { position: "absolute", bottom: spacing.xs },
});
