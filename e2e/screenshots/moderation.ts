import { expect } from "@playwright/test";

import {
  createConversation,
  createUser,
  requestApi,
  sendMessage,
  signInDemoUser,
} from "../harness/api";
import { confirmReportAction, openConsole } from "../harness/console";
import { test } from "../harness/fixtures";
import { pauseRequests } from "../harness/pauseRequests";

function createReport(session, targetType, targetId) {
  return requestApi("post", "/reports", {
    session,
    body: { targetType, targetId, reason: "other" },
  });
}

test("moderation-app", async ({
  openApp,
  captureScreen,
  t,
  page: consolePage,
}) => {
  const session = await createUser("Ruth Adeyemi");
  const sender = await createUser("Watch Outlet");
  const { id } = await createConversation(sender, session);
  await sendMessage(sender, id, "Cheap watches, today only");
  const page = await openApp({ session, path: `/conversations/${id}` });
  const reportButton = page.getByRole("button", {
    name: t("moderation:report"),
    exact: true,
  });
  await reportButton.waitFor();
  await page.getByTestId("message").waitFor();
  await captureScreen(page, "moderation-bar");

  await reportButton.click();
  await page.getByRole("radio").first().click();
  await captureScreen(page, "moderation-report");

  const resumeReport = await pauseRequests(page, /\/reports$/);
  await page.getByRole("button", { name: t("moderation:send") }).click();
  await captureScreen(page, "moderation-submitting");

  resumeReport();
  await page.getByText(t("moderation:sent")).waitFor();
  await captureScreen(page, "moderation-sent");

  await createReport(sender, "user", session.user.id);
  await openConsole(consolePage);
  await confirmReportAction(
    consolePage,
    `(@${session.user.handle})`,
    "Suspend user",
  );
  await page.getByText(t("moderation:suspension.title")).waitFor();
  await expect(page.getByText(t("moderation:sent"))).toBeHidden();
  await captureScreen(page, "moderation-suspended");
});

test("moderation-console", async ({ captureScreen, page }) => {
  const session = await signInDemoUser("sam");
  const { items: posts } = await requestApi("get", "/feed", { session });
  await createReport(session, "post", posts.find(({ media }) => media).id);
  await page.setViewportSize({ width: 1000, height: 700 });
  await page.goto(`${process.env.E2E_SERVER_URL}/console`);
  await captureScreen(page, "console-sign-in");

  await page.setViewportSize({ width: 1000, height: 1400 });
  await openConsole(page);
  await captureScreen(page, "console-open");

  await page.getByRole("button", { name: "Dismiss" }).first().click();
  await page.getByRole("link", { name: "Resolved" }).click();
  await captureScreen(page, "console-resolved");

  await page.getByRole("button", { name: "Remove content" }).first().click();
  await captureScreen(page, "console-confirmation");

  await page.setViewportSize({ width: 1000, height: 700 });
  await page.goto(`${process.env.E2E_SERVER_URL}/console`);
  const dismissButtons = page.getByRole("button", { name: "Dismiss" });
  for (let count = await dismissButtons.count(); count > 0; count--) {
    await dismissButtons.first().click();
    await expect(dismissButtons).toHaveCount(count - 1);
  }
  await page.getByText("No open reports").waitFor();
  await captureScreen(page, "console-empty");

  await page.goto(
    `${process.env.E2E_SERVER_URL}/console/reports/${crypto.randomUUID()}/media`,
  );
  await captureScreen(page, "console-error");
});
