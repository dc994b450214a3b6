export type FontWeight = "400" | "500" | "600" | "700";

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
}

export const typography = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: "700" },
  title: { fontSize: 28, lineHeight: 36, fontWeight: "700" },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  header: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  bodyMedium: { fontSize: 16, lineHeight: 22, fontWeight: "500" },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
  tabLabelCompact: { fontSize: 10, lineHeight: 14, fontWeight: "600" },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: "700" },
  key: { fontSize: 28, lineHeight: 36, fontWeight: "500" },
  pin: { fontSize: 24, lineHeight: 32, fontWeight: "600" },
  reaction: { fontSize: 26, lineHeight: 34, fontWeight: "400" },
  emoji: { fontSize: 48, lineHeight: 60, fontWeight: "400" },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;

/** Text follows the system size up to 200%. */
export const MAX_FONT_SCALE = 2;
/** The limit for text inside controls of fixed height, such as tabs and badges. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
const MAX_HEADING_FONT_SCALE = 1.5;

/** Like the system's own styles, large variants grow less than body text, so that their words fit a line. */
export function getMaxFontScale(variant: TextVariant = "body"): number {
  return typography[variant].fontSize >= typography.heading.fontSize
    ? MAX_HEADING_FONT_SCALE
    : MAX_FONT_SCALE;
}
