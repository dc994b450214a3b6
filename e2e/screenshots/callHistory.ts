import { signInDemoUser } from "../harness/api";
import { deferFailure } from "../harness/deferFailure";
import { disableToastTimeout } from "../harness/disableToastTimeout";
import { test } from "../harness/fixtures";

test("calls-history", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/calls",
    devSettings: { permissions: { microphone: "denied" } },
  });
  await page.getByText(/Ana Ribeiro \(/).click();
  await captureScreen(page, "calls-history");

  await page
    .getByRole("button", { name: t("calls:newCall"), exact: true })
    .click();
  await page.getByText("@kenji").waitFor();
  await captureScreen(page, "calls-new");

  await page.getByRole("searchbox").fill("zzz");
  await page.getByText(t("noResults")).waitFor();
  await captureScreen(page, "calls-new-no-results");

  await page.getByRole("searchbox").fill("");
  await page.getByText("@kenji").click();
  await page.getByText(t("calls:permissions.microphone.title")).waitFor();
  await captureScreen(page, "calls-microphone-denied");

  await page.getByRole("button", { name: t("cancel"), exact: true }).click();
  await page.context().setOffline(true);
  await page.getByText(t("offline"), { exact: true }).waitFor();
  await disableToastTimeout(page);
  await page
    .getByRole("button", {
      name: t("calls:history.call", { name: "Robin Hale" }),
    })
    .click();
  await page.getByText(t("calls:offline")).waitFor();
  await captureScreen(page, "calls-offline");
});

test("calls-unavailable", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure("/calls");
  const session = await signInDemoUser("sam");
  const page = await openApp({ session, path: "/calls", preparePage });
  await page
    .getByRole("button", { name: t("calls:newCall"), exact: true })
    .waitFor();
  await captureScreen(page, "calls-loading");

  failRequests();
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "calls-error");
});

test("calls-new-unavailable", async ({ openApp, captureScreen, t }) => {
  const { preparePage, failRequests } = deferFailure("/friends");
  const session = await signInDemoUser("sam");
  const page = await openApp({ session, path: "/calls", preparePage });
  await page
    .getByRole("button", { name: t("calls:newCall"), exact: true })
    .click();
  await page.getByRole("searchbox").waitFor();
  await captureScreen(page, "calls-new-loading");

  failRequests();
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "calls-new-error");
});
