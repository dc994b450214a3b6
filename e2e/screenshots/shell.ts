import { signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";

test("not-found", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/unknown",
  });
  await page.getByText(t("shell:notFound.title")).waitFor();
  await captureScreen(page, "not-found");
});

test("render-error", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/settings/devices",
    // The Devices screen throws when it renders a null session.
    preparePage: (newPage) =>
      newPage.route("**/auth/sessions", (route) =>
        route.fulfill({ json: { items: [null] } }),
      ),
  });
  await page.getByText(t("shell:renderError")).waitFor();
  await captureScreen(page, "render-error");
});
