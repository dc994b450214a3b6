import { createUser, signInDemoUser } from "../harness/api";
import { deferFailure } from "../harness/deferFailure";
import { test } from "../harness/fixtures";

test("credit", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/me",
  });
  await page.getByTestId("credit-card").getByText("🇦🇺").waitFor();
  await captureScreen(page, "credit-card");

  await page.getByRole("button", { name: t("credit:activity.title") }).click();
  await page.getByTestId("ledger-entry").first().waitFor();
  await captureScreen(page, "credit-activity");

  await page.goBack();
  await page.getByRole("button", { name: t("rates:title") }).click();
  await page.getByRole("searchbox").fill("Uni");
  await page.getByText("🇬🇧").waitFor();
  await captureScreen(page, "rates");

  await page.getByRole("searchbox").fill("zzz");
  await captureScreen(page, "rates-no-results");

  await page.goBack();
  await page.getByRole("button", { name: t("credit:buy.title") }).click();
  await page.getByRole("radio").first().waitFor();
  await captureScreen(page, "credit-buy");

  await page.context().setOffline(true);
  await page.getByText(t("credit:buy.notices.offline")).waitFor();
  await captureScreen(page, "credit-buy-offline");
});

test("credit-purchase", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await createUser("Maya Chen"),
    path: "/credit/activity",
  });
  const buyButton = page.getByRole("button", {
    name: t("credit:buy.submit", { price: "" }),
  });
  await page.getByText(t("credit:activity.emptyTitle")).waitFor();
  await captureScreen(page, "credit-activity-empty");

  await page.getByText(t("credit:buy.title")).click();
  await buyButton.click();
  await page.getByRole("radio", { name: "Declined" }).click();
  await captureScreen(page, "dev-payment");

  await page.getByRole("button", { name: /^Pay/ }).click();
  await page.getByText(t("credit:buy.notices.failed")).waitFor();
  await captureScreen(page, "credit-buy-failed");

  await buyButton.click();
  await page.getByText("Cancel", { exact: true }).click();
  await page.getByText(t("credit:buy.notices.canceled")).waitFor();
  await captureScreen(page, "credit-buy-canceled");

  await buyButton.click();
  await page.getByRole("radio", { name: "restore it" }).click();
  await page.getByRole("button", { name: /^Pay/ }).click();
  await page.getByText(t("credit:buy.notices.pending")).waitFor();
  await captureScreen(page, "credit-buy-pending");

  await buyButton.click();
  await page.getByRole("button", { name: /^Pay/ }).click();
  await page.getByRole("button", { name: t("done"), exact: true }).waitFor();
  await captureScreen(page, "credit-buy-success");
});

test("credit-balance-unavailable", async ({ openApp, captureScreen, t }) => {
  const balance = deferFailure("/credit");
  const entries = deferFailure("/credit/entries");
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/me",
    preparePage: (newPage) =>
      Promise.all([balance.preparePage(newPage), entries.preparePage(newPage)]),
  });
  await page.getByTestId("credit-card").waitFor();
  await captureScreen(page, "credit-card-loading");

  balance.failRequests();
  await page.getByText(t("credit:loadError")).waitFor();
  await captureScreen(page, "credit-card-error");

  await page.getByRole("button", { name: t("credit:activity.title") }).click();
  await captureScreen(page, "credit-activity-loading");

  entries.failRequests();
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "credit-activity-error");
});

test("credit-unavailable", async ({ openApp, captureScreen, t }) => {
  const rates = deferFailure("/rates");
  const packs = deferFailure("/credit/packs");
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/me",
    preparePage: (newPage) =>
      Promise.all([rates.preparePage(newPage), packs.preparePage(newPage)]),
  });
  await page.getByRole("button", { name: t("rates:title") }).click();
  await captureScreen(page, "rates-loading");

  rates.failRequests();
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "rates-error");

  await page.goBack();
  await page.getByRole("button", { name: t("credit:buy.title") }).click();
  await captureScreen(page, "credit-buy-loading");

  packs.failRequests();
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "credit-buy-error");
});
