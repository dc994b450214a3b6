import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { LtrView } from "../src/ui/LtrView";
import { useIsUiReady } from "../src/ui/useIsUiReady";
import { FakePaymentSheet } from "./billing/FakePaymentSheet";
import { usePaymentSheetStore } from "./billing/paymentSheetStore";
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
  const payment = usePaymentSheetStore((state) => state.request);

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={devQueryClient}>
        <View
          aria-hidden={isMenuOpen || payment !== null}
          style={styles.content}
        >
          {hasToolbar && isUiReady && (
            <LtrView>
              <DevToolbar />
            </LtrView>
          )}
          {children}
        </View>
        {isMenuOpen && (
          <LtrView style={StyleSheet.absoluteFill}>
            <DevMenu />
          </LtrView>
        )}
        {payment && <FakePaymentSheet {...payment} />}
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
