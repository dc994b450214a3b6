import { expect } from "@playwright/test";

import {
  createConversation,
  createUser,
  requestApi,
  sendMessage,
} from "./harness/api";
import { confirmReportAction, openConsole } from "./harness/console";
import { test } from "./harness/fixtures";

const BODY = "Cheap watches, today only";

test("a reported message is mailed, removed in the console, and its sender suspended", async ({
  openApp,
  page: consolePage,
}) => {
  const sender = await createUser("Watch Outlet");
  const reporter = await createUser("Ruth Adeyemi");
  const conversation = await createConversation(sender, reporter);
  await sendMessage(sender, conversation.id, BODY);
  const reporterPage = await openApp({
    session: reporter,
    path: `/conversations/${conversation.id}`,
  });
  const message = reporterPage.getByText(BODY).filter({ visible: true });

  await message.click({ delay: 800 });
  await reporterPage.getByRole("button", { name: "Report or block" }).click();
  await reporterPage.getByRole("radio", { name: "Something else" }).click();
  await reporterPage.getByRole("button", { name: "Send report" }).click();

  await expect
    .poll(async () => JSON.stringify(await requestApi("get", "/dev/mail")))
    .toContain("Message, other: 1");
  await expect(message).toBeVisible();

  await openConsole(consolePage);
  await confirmReportAction(consolePage, BODY, "Remove content");

  await expect(message).toHaveCount(0);

  const senderPage = await openApp({ session: sender });
  await senderPage.getByText("Ruth Adeyemi").waitFor();
  await consolePage.getByRole("link", { name: "Resolved" }).click();
  await confirmReportAction(consolePage, BODY, "Suspend user");

  await expect(senderPage.getByText("Your account is suspended")).toBeVisible();
});
