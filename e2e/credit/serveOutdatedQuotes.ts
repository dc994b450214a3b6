import type { Page } from "@playwright/test";

/** Quotes each price one cent too low, so that the server refuses it as `price_changed`. */
export function serveOutdatedQuotes(page: Page) {
  return page.route(
    ({ origin, pathname }) =>
      origin === process.env.E2E_SERVER_URL && pathname === "/rates/quote",
    async (route) => {
      const response = await route.fetch();
      const quote = await response.json();
      await route.fulfill({
        response,
        json: {
          ...quote,
          perMinuteCents: quote.perMinuteCents - 1,
          smsCents: quote.smsCents - 1,
        },
      });
    },
  );
}
