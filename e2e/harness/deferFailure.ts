import type { Page } from "@playwright/test";

/** Keeps requests to the API's `paths` pending, for a loading state, until `failRequests` fails them. */
export function deferFailure(...paths: string[]) {
  const { promise, resolve } = Promise.withResolvers<void>();
  const preparePage = (page: Page) =>
    page.route(
      ({ origin, pathname }) =>
        origin === process.env.E2E_SERVER_URL && paths.includes(pathname),
      async (route) => {
        await promise;
        await route.fulfill({
          status: 503,
          json: { error: { code: "server_busy", message: "Lock timeout" } },
        });
      },
    );
  return { preparePage, failRequests: resolve };
}
