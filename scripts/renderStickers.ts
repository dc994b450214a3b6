/** Renders the Linnet sticker pack from the SVG sources in assets/stickers. */
import { mkdir, readdir, readFile } from "node:fs/promises";
import path from "node:path";

import { chromium, type Page } from "@playwright/test";
import sharp from "sharp";

import { launchOptions } from "../e2e/harness/launchOptions.ts";

const SOURCE_DIRECTORY = "assets/stickers";
const OUTPUT_DIRECTORY = "server/stickers/linnet";
const STILL_SIZE_PX = 512;
const ANIMATION_SIZE_PX = 384;
// Every CSS animation in the sources returns to its start after this time.
const LOOP_DURATION_MS = 1200;
const FRAME_DURATION_MS = 40;
const WEBP_OPTIONS = { quality: 82, smartSubsample: true };

async function loadSticker(page: Page, sourcePath: string, sizePx: number) {
  const parts = await readFile(
    path.join(SOURCE_DIRECTORY, "parts.svg"),
    "utf8",
  );
  const sticker = await readFile(sourcePath, "utf8");
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `${parts}<svg viewBox="-6 -6 268 268" style="position: fixed; inset: 0">
      <g filter="url(#white-border)"><svg width="256" height="256">${sticker}</svg></g>
    </svg>`,
  );
}

async function captureFrame(page: Page, timeMs: number): Promise<Buffer> {
  await page.evaluate((currentTime) => {
    for (const animation of document.getAnimations()) {
      animation.pause();
      animation.currentTime = currentTime;
    }
  }, timeMs);
  return page.screenshot({ omitBackground: true });
}

async function renderStill(page: Page, sourcePath: string) {
  await loadSticker(page, sourcePath, STILL_SIZE_PX);
  return sharp(await captureFrame(page, 0)).webp(WEBP_OPTIONS);
}

async function renderAnimation(page: Page, sourcePath: string) {
  await loadSticker(page, sourcePath, ANIMATION_SIZE_PX);
  const frames: Buffer[] = [];
  for (let timeMs = 0; timeMs < LOOP_DURATION_MS; timeMs += FRAME_DURATION_MS) {
    frames.push(await captureFrame(page, timeMs));
  }
  return sharp(frames, { join: { animated: true } }).webp({
    ...WEBP_OPTIONS,
    loop: 0,
    delay: frames.map(() => FRAME_DURATION_MS),
  });
}

async function renderStickers() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await using browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();

  for (const [directoryName, renderImage] of Object.entries({
    still: renderStill,
    animated: renderAnimation,
  })) {
    const directory = path.join(SOURCE_DIRECTORY, directoryName);
    for (const fileName of await readdir(directory)) {
      const image = await renderImage(page, path.join(directory, fileName));
      await image.toFile(
        path.join(OUTPUT_DIRECTORY, `${path.parse(fileName).name}.webp`),
      );
    }
  }
}

void renderStickers();
