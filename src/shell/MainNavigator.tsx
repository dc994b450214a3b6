import { Stack } from "expo-router";
import { StyleSheet, View } from "react-native";

import { selectIsFullScreen, useCallStore } from "../calls/callStore";
import { CallOverlay } from "../calls/overlay/CallOverlay";

export function MainNavigator() {
  const isCovered = useCallStore(selectIsFullScreen);
  return (
    <>
      <View aria-hidden={isCovered} style={styles.fill}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
      <CallOverlay />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
