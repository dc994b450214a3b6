import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import {
  ResumableZoom,
  type ResumableZoomRefType,
} from "react-native-zoom-toolkit";

const MAX_SCALE = 4;

interface ZoomViewProps {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  children: ReactElement;
}

/** Pinch and double-tap zoom. It pans only while zoomed, which leaves other drags to its parent. */
export function ZoomView({
  isZoomed,
  onZoomChange,
  onTap,
  children,
}: ZoomViewProps) {
  const zoomRef = useRef<ResumableZoomRefType>(null);

  useEffect(() => {
    if (!isZoomed) {
      zoomRef.current?.reset(false);
    }
  }, [isZoomed]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={MAX_SCALE}
        panEnabled={isZoomed}
        onTap={onTap}
        onGestureEnd={() =>
          onZoomChange((zoomRef.current?.getState().scale ?? 1) > 1)
        }
      >
        {children}
      </ResumableZoom>
    </View>
  );
}
