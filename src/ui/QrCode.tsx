import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { radii } from "./theme/tokens";

const QUIET_ZONE_RATIO = 0.1;

/** Black on white in both themes, because some scanners cannot read an inverted code. */
export function QrCode({ value, size }: { value: string; size: number }) {
  return (
    <View style={styles.frame}>
      <QRCode value={value} size={size} quietZone={size * QUIET_ZONE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.field, overflow: "hidden" },
});
