import { Stack } from "expo-router";
import { useEffect } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import { useConnectionStore } from "../api/connectionStore";
import { selectIsFullScreen, useCallStore } from "../calls/callStore";
import { CallOverlay } from "../calls/overlay/CallOverlay";
import { BuyCreditSheet } from "../credit/purchase/BuyCreditSheet";
import { openDeferredLink } from "../links/deferredLink";
import { ReportSheet } from "../moderation/ReportSheet";
import { SuspensionScreen } from "../moderation/SuspensionScreen";
import { SystemIntegration } from "./SystemIntegration";
import { useAndroidBack } from "../ui/overlays/useAndroidBack";

// A contained modal stays beneath the call overlay and toasts.
const VIEWER_OPTIONS = {
  presentation: "containedTransparentModal",
  animation: "fade",
} as const;

export function MainNavigator() {
  const isCovered = useCallStore(selectIsFullScreen);
  const isSuspended = useConnectionStore((state) => state.isSuspended);

  // The screens beneath the suspension notice are hidden, so Back must not pop them.
  useAndroidBack(isSuspended, () => BackHandler.exitApp());
  useEffect(() => {
    void openDeferredLink();
  }, []);

  return (
    <>
      <View aria-hidden={isCovered || isSuspended} style={styles.fill}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="media-viewer" options={VIEWER_OPTIONS} />
        </Stack>
      </View>
      <CallOverlay />
      {isSuspended && (
        <View style={StyleSheet.absoluteFill}>
          <SuspensionScreen />
        </View>
      )}
      <BuyCreditSheet />
      <ReportSheet />
      <SystemIntegration />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
