import { expect } from "@playwright/test";

import { generatePhone, waitForSignInCode } from "../harness/api";
import { test } from "../harness/fixtures";

test("a new user signs up and lands on an empty Chats list", async ({
  openApp,
}) => {
  const phone = await generatePhone();
  const page = await openApp();

  await page.getByRole("textbox", { name: "Phone number" }).fill(phone);
  await page.getByRole("button", { name: "Send me a code" }).click();
  const code = await waitForSignInCode(phone);
  await page.getByRole("textbox", { name: "6-digit code" }).fill(code);
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Maya Chen");
  await page.getByRole("button", { name: "Start chatting" }).click();

  await expect(page.getByText("No chats yet – find friends")).toBeVisible();
});
