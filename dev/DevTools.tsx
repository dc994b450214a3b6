import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useIsUiReady } from "../src/ui/useIsUiReady";
import { DevMenu } from "./menu/DevMenu";
import { useDevMenuStore } from "./menu/devMenuStore";
import { DevToolbar } from "./toolbar/DevToolbar";

// Separate from the app's client, whose cache belongs to the signed-in account.
const devQueryClient = new QueryClient();

/** The toolbar has a row of its own above the app, so it covers none of the app's controls. */
export function DevTools({
  hasToolbar,
  children,
}: PropsWithChildren<{ hasToolbar: boolean }>) {
  const isUiReady = useIsUiReady();
  const isMenuOpen = useDevMenuStore((state) => state.isOpen);

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={devQueryClient}>
        <View aria-hidden={isMenuOpen} style={styles.content}>
          {hasToolbar && isUiReady && <DevToolbar />}
          {children}
        </View>
        {isMenuOpen && <DevMenu />}
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
