import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useDirection } from "../i18n/direction";
import { useLanguage } from "../i18n/languageStore";
import { ActionSheetHost } from "./overlays/ActionSheetHost";
import { DialogHost } from "./overlays/DialogHost";
import { ToastHost } from "./overlays/ToastHost";
import { getInterfaceTypeface } from "./text/typefaces";
import { InterfaceScriptContext } from "./text/useInterfaceScript";
import { useAppearanceStore } from "./theme/appearanceStore";
import { paperThemes } from "./theme/paperThemes";
import { type ColorScheme, themes } from "./theme/themes";
import { ThemeContext } from "./theme/useTheme";
import { OverlayBackground } from "./overlays/OverlayBackground";

function usePreferredScheme(): ColorScheme {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  return appearance === "system" ? systemScheme : appearance;
}

/**
 * Everything that the components of `src/ui` need. Sheets render here, so their content sees
 * only the providers above this one.
 */
export function UiProvider({ children }: { children: ReactNode }) {
  const scheme = usePreferredScheme();
  const language = useLanguage();
  const direction = useDirection();
  const script = useMemo(
    () => ({ typeface: getInterfaceTypeface(language), direction }),
    [language, direction],
  );

  useEffect(() => {
    void setBackgroundColorAsync(themes[scheme].colors.background);
  }, [scheme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={themes[scheme]}>
            <InterfaceScriptContext value={script}>
              <PaperProvider theme={paperThemes[scheme]}>
                <StatusBar style={scheme === "dark" ? "light" : "dark"} />
                <BottomSheetModalProvider>
                  <OverlayBackground>{children}</OverlayBackground>
                  <ActionSheetHost />
                </BottomSheetModalProvider>
                <DialogHost />
                <ToastHost />
              </PaperProvider>
            </InterfaceScriptContext>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
