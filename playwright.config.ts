import { defineConfig } from "@playwright/test";

import { launchOptions } from "./e2e/harness/launchOptions";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  globalSetup: require.resolve("./e2e/harness/startStack.mts"),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    colorScheme: "dark",
    launchOptions,
    locale: "en-US",
    screenshot: "only-on-failure",
    viewport: { width: 390, height: 844 },
  },
});
