import { useFonts } from "expo-font";

import { fontAssets } from "./text/fonts";
import { useAppearanceStore } from "./theme/appearanceStore";

/** Loads the fonts and the appearance preference. If a font fails, the system font replaces it. */
export function useIsUiReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isHydrated = useAppearanceStore((state) => state.isHydrated);
  return isHydrated && (areFontsLoaded || fontError !== null);
}
