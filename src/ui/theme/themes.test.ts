import { AVATAR_PALETTE } from "../avatar/avatarColors";
import { HUES, themes } from "./themes";
import { getToneColor } from "./tones";

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ["background", "surface", "raised", "incomingBubble"];

// Both formulas are defined by WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(colors) {
  const createPairs = (tones, surfaceName, surfaceColor) =>
    tones.map((tone) => [
      `${tone} text on ${surfaceName}`,
      getToneColor(colors, tone),
      surfaceColor,
    ]);
  return [
    ...SURFACES.flatMap((surface) =>
      createPairs(["default", "muted", ...HUES], surface, colors[surface]),
    ),
    ...createPairs(
      ["default", "muted", "accent"],
      "outgoingBubble",
      colors.outgoingBubble,
    ),
    ...HUES.flatMap((hue) =>
      createPairs(["default", "muted", hue], `${hue}.soft`, colors[hue].soft),
    ),
    ...[...HUES, "neutral"].map((hue) => [
      `text on ${hue}.fill`,
      colors[hue].onFill,
      colors[hue].fill,
    ]),
    ...AVATAR_PALETTE.map(({ base }) => [
      `text on a ${base} call tile`,
      colors.onMedia,
      base,
    ]),
  ];
}

describe.each(Object.values(themes))("the $scheme theme", ({ colors }) => {
  test.each(listColorPairs(colors))(
    "%s is legible",
    (_name, textColor, surfaceColor) => {
      expect(getContrastRatio(textColor, surfaceColor)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );
});
