import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useDialogStore } from "./dialogStore";
import { useOpenSheetCount } from "./openSheetStore";

/** Keeps screen readers out of `children` while a sheet or dialog covers them. */
export function OverlayBackground({ children }: PropsWithChildren) {
  const hasSheet = useOpenSheetCount((count) => count > 0);
  const hasDialog = useDialogStore(({ resolve }) => resolve !== null);
  const isCovered = hasSheet || hasDialog;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
