import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config";

export default defineConfig(baseConfig, {
  testDir: "telephony",
  testMatch: "*.telephony.ts",
  globalSetup: require.resolve("./telephony/startTelephonyStack.mts"),
});
