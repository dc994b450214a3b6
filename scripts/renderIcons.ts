/** Renders the app icons and the splash image in assets/ from the logo artwork. */
import { readFileSync } from "node:fs";
import path from "node:path";

import sharp from "sharp";

import {
  LOGO_BACKGROUND_COLOR,
  LOGO_CORNER_RADIUS,
  LOGO_PATHS,
  LOGO_VIEW_SIZE,
} from "../src/ui/logoArtwork.ts";

const OUTPUT_DIRECTORY = "assets";
// Android masks an adaptive icon to the central two thirds of its layers.
const ADAPTIVE_ICON_SCALE = 0.62;
const NOTIFICATION_ICON_SCALE = 1.2;

function drawBackground(cornerRadius: number): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${LOGO_BACKGROUND_COLOR}"/>`;
}

function drawPaths(
  paths: readonly { path: string; fill: string }[],
  scale: number,
): string {
  const offset = (LOGO_VIEW_SIZE * (1 - scale)) / 2;
  const elements = paths.map(
    (shape) => `<path d="${shape.path}" fill="${shape.fill}"/>`,
  );
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${elements.join("")}</g>`;
}

/** Android tints these icons by their alpha channel, so the wing and the eye are cut out. */
function drawSilhouette(scale: number): string {
  const maskPaths = LOGO_PATHS.map((shape) => ({
    path: shape.path,
    fill: shape.name === "wing" || shape.name === "eye" ? "black" : "white",
  }));
  return `<mask id="bird">${drawPaths(maskPaths, scale)}</mask><rect width="100%" height="100%" fill="white" mask="url(#bird)"/>`;
}

function rasterizeSvg(content: string, sizePx: number) {
  const viewBox = `0 0 ${LOGO_VIEW_SIZE} ${LOGO_VIEW_SIZE}`;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`,
    ),
  );
}

/** Pads a 256-unit Phosphor icon to the safe area of an adaptive icon. */
function rasterizeQuickActionIcon(iconName: string) {
  const svg = readFileSync(
    require.resolve(`@phosphor-icons/core/fill/${iconName}-fill.svg`),
    "utf8",
  );
  return sharp(
    Buffer.from(svg.replace("0 0 256 256", "-208 -208 672 672")),
  ).resize(432);
}

async function renderIcons(): Promise<void> {
  const bird = drawPaths(LOGO_PATHS, 1);
  const imagesByFileName = {
    // The App Store rejects an icon that has an alpha channel.
    "icon.png": rasterizeSvg(drawBackground(0) + bird, 1024).removeAlpha(),
    "splash-icon.png": rasterizeSvg(
      drawBackground(LOGO_CORNER_RADIUS) + bird,
      1024,
    ),
    "adaptive-icon.png": rasterizeSvg(
      drawPaths(LOGO_PATHS, ADAPTIVE_ICON_SCALE),
      1024,
    ),
    "adaptive-icon-monochrome.png": rasterizeSvg(
      drawSilhouette(ADAPTIVE_ICON_SCALE),
      1024,
    ),
    "notification-icon.png": rasterizeSvg(
      drawSilhouette(NOTIFICATION_ICON_SCALE),
      96,
    ),
    "quick-actions/new_chat.png": rasterizeQuickActionIcon("note-pencil"),
    "quick-actions/keypad.png": rasterizeQuickActionIcon("numpad"),
    "quick-actions/send_sms.png": rasterizeQuickActionIcon("chat-text"),
    "quick-actions/my_qr_code.png": rasterizeQuickActionIcon("qr-code"),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void renderIcons();
