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
