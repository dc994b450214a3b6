import type { Page } from "@playwright/test";

/** Delays the requests that match `urlPattern` until the returned function is called. */
export async function pauseRequests(
  page: Page,
  urlPattern: string | RegExp,
): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(urlPattern, async (route) => {
    await promise;
    await route.fallback();
  });
  return resolve;
}
