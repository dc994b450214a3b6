import catalog from "./generated/catalog.json";

const MODIFIERS = {
  default: "",
  light: "\u{1f3fb}",
  mediumLight: "\u{1f3fc}",
  medium: "\u{1f3fd}",
  mediumDark: "\u{1f3fe}",
  dark: "\u{1f3ff}",
};
const LIGHT_VARIANTS: Record<string, string> = catalog.lightVariants;

export type SkinTone = keyof typeof MODIFIERS;

export const SKIN_TONES = Object.keys(MODIFIERS) as SkinTone[];

/** Returns `emoji` unchanged if it has no skin tones. */
export function applySkinTone(emoji: string, skinTone: SkinTone): string {
  const lightVariant = LIGHT_VARIANTS[emoji];
  return lightVariant && skinTone !== "default"
    ? lightVariant.replaceAll(MODIFIERS.light, MODIFIERS[skinTone])
    : emoji;
}
