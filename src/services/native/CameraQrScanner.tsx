import { CameraView } from "expo-camera";
import { StyleSheet } from "react-native";

import type { QrScannerProps } from "../QrScanner";

export function CameraQrScanner({ onScan, onError }: QrScannerProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
