import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config";

// Set by scripts/screenshots.mts.
const { themes, languages, widths, scale } = JSON.parse(
  process.env.SCREENSHOT_OPTIONS,
);

export default defineConfig(baseConfig, {
  testDir: "screenshots",
  testMatch: "*.ts",
  projects: languages.flatMap((language) =>
    widths.map((width) => ({
      name: `${language}-${width}`,
      use: {
        deviceScaleFactor: scale,
        language,
        themes,
        viewport: { ...baseConfig.use.viewport, width },
      },
    })),
  ),
});
