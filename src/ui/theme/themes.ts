export type ColorScheme = "light" | "dark";

/** `accent` marks what is free and `paid` marks what costs credit. */
export const HUES = ["accent", "paid", "success", "danger", "warning"] as const;
export type Hue = (typeof HUES)[number];
export type ControlHue = Hue | "neutral";

interface HueColors {
  fill: string;
  /** Text and icons on `fill`. */
  onFill: string;
  /** Text and icons on `soft` and on the neutral surfaces. */
  text: string;
  soft: string;
}

export interface ThemeColors extends Record<ControlHue, HueColors> {
  background: string;
  surface: string;
  raised: string;
  border: string;
  pressed: string;
  text: string;
  muted: string;
  incomingBubble: string;
  outgoingBubble: string;
  /** Translucent fill behind the selected tab or segment. */
  indicator: string;
  /** Translucent tint over a blurred backdrop. */
  glass: string;
  /** Dims the content behind an overlay. */
  scrim: string;
  /** Text and icons over photos, video and call tiles. */
  onMedia: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

const fills = {
  accent: { fill: "#968ff8", onFill: "#0c0a20" },
  paid: { fill: "#7dd3fc", onFill: "#02121a" },
  success: { fill: "#4ade80", onFill: "#06210f" },
  danger: { fill: "#f87171", onFill: "#1f0405" },
  warning: { fill: "#fbbf24", onFill: "#1f1500" },
};

const darkColors: ThemeColors = {
  background: "#111318",
  surface: "#1a1d24",
  raised: "#22252e",
  border: "#2b303d",
  pressed: "#363c4a",
  text: "#e0e0e6",
  muted: "#9a9ca6",
  incomingBubble: "#1e2028",
  outgoingBubble: "#332f5c",
  indicator: "#ffffff1f",
  glass: "#1e2028e0",
  scrim: "#000000a6",
  onMedia: "#ffffff",
  neutral: {
    fill: "#e0e0e6",
    onFill: "#111318",
    text: "#e0e0e6",
    soft: "#22252e",
  },
  accent: { ...fills.accent, text: "#b4afff", soft: "#242439" },
  paid: { ...fills.paid, text: "#7dd3fc", soft: "#0f2a36" },
  success: { ...fills.success, text: "#4ade80", soft: "#172c1d" },
  danger: { ...fills.danger, text: "#f87171", soft: "#381e1d" },
  warning: { ...fills.warning, text: "#f8d17f", soft: "#30250e" },
};

const lightColors: ThemeColors = {
  background: "#f1f2f7",
  surface: "#ffffff",
  raised: "#e8eaf1",
  border: "#dadde6",
  pressed: "#edeff4",
  text: "#1f2129",
  muted: "#5b5d65",
  incomingBubble: "#ffffff",
  outgoingBubble: "#dbdcff",
  indicator: "#1f212914",
  glass: "#ffffffe6",
  scrim: "#11131899",
  onMedia: "#ffffff",
  neutral: {
    fill: "#1f2129",
    onFill: "#ffffff",
    text: "#1f2129",
    soft: "#e8eaf1",
  },
  accent: { ...fills.accent, text: "#5246a7", soft: "#e4e5ff" },
  paid: { ...fills.paid, text: "#00639b", soft: "#cfedfd" },
  success: { ...fills.success, text: "#006e27", soft: "#d6f0dc" },
  danger: { ...fills.danger, text: "#9a282f", soft: "#ffdfdc" },
  warning: { ...fills.warning, text: "#7e4c00", soft: "#f4e6cc" },
};

export const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: "dark", colors: darkColors },
  light: { scheme: "light", colors: lightColors },
};
