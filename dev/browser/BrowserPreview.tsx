import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useDirection } from "../../src/i18n/direction";
import { useLanguage } from "../../src/i18n/languageStore";
import { themes } from "../../src/ui/theme/themes";
import { useDevSettingsStore } from "../devSettingsStore";
import { DevTools } from "../DevTools";

const MAX_PHONE_WIDTH = 430;

/** Shows the app in a column as wide as a phone. */
export function BrowserPreview({ children }: PropsWithChildren) {
  const isToolbarHidden = useDevSettingsStore((state) => state.isToolbarHidden);
  // react-native-web ignores I18nManager and reads these props, which React Native's types lack.
  const localeProps = { dir: useDirection(), lang: useLanguage() };

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <DevTools hasToolbar={!isToolbarHidden}>
          <View {...localeProps} style={styles.app}>
            {children}
          </View>
        </DevTools>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: "center",
    backgroundColor: themes.dark.colors.border,
  },
  phone: {
    flex: 1,
    width: "100%",
    maxWidth: MAX_PHONE_WIDTH,
    overflow: "hidden",
  },
  app: { flex: 1 },
});
