import { AtkinsonHyperlegibleMono_600SemiBold } from "@expo-google-fonts/atkinson-hyperlegible-mono/600SemiBold";
import { AtkinsonHyperlegibleNext_400Regular } from "@expo-google-fonts/atkinson-hyperlegible-next/400Regular";
import { AtkinsonHyperlegibleNext_500Medium } from "@expo-google-fonts/atkinson-hyperlegible-next/500Medium";
import { AtkinsonHyperlegibleNext_600SemiBold } from "@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold";
import { AtkinsonHyperlegibleNext_700Bold } from "@expo-google-fonts/atkinson-hyperlegible-next/700Bold";
import { Vazirmatn_400Regular } from "@expo-google-fonts/vazirmatn/400Regular";
import { Vazirmatn_500Medium } from "@expo-google-fonts/vazirmatn/500Medium";
import { Vazirmatn_600SemiBold } from "@expo-google-fonts/vazirmatn/600SemiBold";
import { Vazirmatn_700Bold } from "@expo-google-fonts/vazirmatn/700Bold";
import type { TextStyle } from "react-native";

import type { Typeface } from "./typefaces";
import { type FontWeight, type TextVariant, typography } from "./typography";

export const fontAssets = {
  AtkinsonHyperlegibleMono_600SemiBold,
  AtkinsonHyperlegibleNext_400Regular,
  AtkinsonHyperlegibleNext_500Medium,
  AtkinsonHyperlegibleNext_600SemiBold,
  AtkinsonHyperlegibleNext_700Bold,
  Vazirmatn_400Regular,
  Vazirmatn_500Medium,
  Vazirmatn_600SemiBold,
  Vazirmatn_700Bold,
};

const WEIGHT_SUFFIXES: Record<FontWeight, string> = {
  "400": "400Regular",
  "500": "500Medium",
  "600": "600SemiBold",
  "700": "700Bold",
};

// Arabic ascenders and diacritics are clipped at the Latin line heights.
const VAZIRMATN_LINE_HEIGHT_RATIO = 1.5;
// A lower ratio clips Thai vowels below the baseline.
const MIN_SYSTEM_LINE_HEIGHT_RATIO = 1.375;

export function getFontStyle(
  variant: TextVariant,
  typeface: Typeface,
): TextStyle {
  const { fontSize, lineHeight, fontWeight } = typography[variant];
  if (variant === "pin") {
    return {
      fontFamily: "AtkinsonHyperlegibleMono_600SemiBold",
      fontSize,
      lineHeight,
      letterSpacing: 1.5,
    };
  }
  // Each bundled weight is its own family; adding fontWeight would embolden it twice.
  switch (typeface) {
    case "atkinson":
      return {
        fontFamily: `AtkinsonHyperlegibleNext_${WEIGHT_SUFFIXES[fontWeight]}`,
        fontSize,
        lineHeight,
      };
    case "vazirmatn":
      return {
        fontFamily: `Vazirmatn_${WEIGHT_SUFFIXES[fontWeight]}`,
        fontSize,
        lineHeight: Math.round(fontSize * VAZIRMATN_LINE_HEIGHT_RATIO),
      };
    case "system":
      return {
        fontSize,
        lineHeight: Math.max(
          lineHeight,
          Math.floor(fontSize * MIN_SYSTEM_LINE_HEIGHT_RATIO),
        ),
        fontWeight,
      };
  }
}
