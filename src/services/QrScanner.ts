import type { ComponentType } from "react";

export interface QrScannerProps {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

/** A camera preview that fills its parent. It needs the camera permission. */
export type QrScanner = ComponentType<QrScannerProps>;
