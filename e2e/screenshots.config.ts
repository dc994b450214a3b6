import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config";

// Set by scripts/screenshots.mts.
const { themes, languages, widths, fontScale, extraVariants, scale } =
  JSON.parse(process.env.SCREENSHOT_OPTIONS);

export default defineConfig(baseConfig, {
  testDir: "screenshots",
  testMatch: "*.ts",
  timeout: baseConfig.timeout * (1 + extraVariants.length),
  projects: languages.flatMap((language) =>
    widths.map((width) => ({
      name: `${language}-${width}`,
      use: {
        deviceScaleFactor: scale,
        language,
        variants: [
          ...themes.map((theme) => ({ theme, language, width, fontScale })),
          ...extraVariants,
        ],
        viewport: { ...baseConfig.use.viewport, width },
      },
    })),
  ),
});
