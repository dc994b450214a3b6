import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../../src/auth/sessionStore";
import { createPinLink } from "../../src/profile/pin";
import type { QrScannerProps } from "../../src/services/QrScanner";
import { Button } from "../../src/ui/Button";
import { themes } from "../../src/ui/theme/themes";

const DEMO_USER_PIN = "RBN23456";

/** Each button acts as a QR code in front of the camera. */
export function FakeQrScanner({ onScan }: QrScannerProps) {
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
});
