import { defineConfig } from "@playwright/test";

const MINUTE_MS = 60_000;

// No browser runs: Playwright provides the fixtures, the polling and the time limit.
export default defineConfig({
  testDir: "faults",
  testMatch: "*.faults.mts",
  outputDir: "../test-results/faults",
  reporter: [["list", { printSteps: true }]],
  timeout: 40 * MINUTE_MS,
  expect: { timeout: 5 * MINUTE_MS, toPass: { timeout: 5 * MINUTE_MS } },
});
