import type { ControlHue, Hue, ThemeColors } from "./themes";

export type Tone =
  Hue | "default" | "muted" | "onAccent" | "onMedia" | "inverse";

export function getToneColor(colors: ThemeColors, tone: Tone): string {
  switch (tone) {
    case "default":
      return colors.text;
    case "muted":
    case "onMedia":
      return colors[tone];
    case "onAccent":
      return colors.accent.onFill;
    case "inverse":
      return colors.neutral.onFill;
    default:
      return colors[tone].text;
  }
}

interface ControlColors {
  backgroundColor: string;
  color: string;
}

export function getControlColors(
  colors: ThemeColors,
  hue: ControlHue,
  variant: "filled" | "soft" | "text" | "plain",
): ControlColors {
  const { fill, onFill, soft, text } = colors[hue];
  if (variant === "filled") {
    return { backgroundColor: fill, color: onFill };
  }
  return {
    backgroundColor: variant === "soft" ? soft : "transparent",
    color: text,
  };
}

/** Appends an alpha channel to `hexColor`, which must have six digits. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, "0");
}
