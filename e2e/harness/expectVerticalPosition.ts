import { expect, type Locator } from "@playwright/test";

// Estimated row heights are fractional, and the browser rounds a scroll offset.
const TOLERANCE_PIXELS = 2;

export function expectVerticalPosition(locator: Locator, expectedY: number) {
  return expect
    .poll(async () => Math.abs((await locator.boundingBox()).y - expectedY))
    .toBeLessThanOrEqual(TOLERANCE_PIXELS);
}
