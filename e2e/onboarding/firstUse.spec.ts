import { expect } from "@playwright/test";

import { createUser } from "../harness/api";
import { test } from "../harness/fixtures";

test("Back from a chat that was opened by PIN returns to the tabs", async ({
  openApp,
}) => {
  const { user: pinOwner } = await createUser("Mateo Rojas");
  const page = await openApp({ session: await createUser("Maya Chen") });
  await page.getByRole("button", { name: "Find friends" }).click();
  await page.getByRole("button", { name: "Find by PIN" }).click();
  await page.getByRole("textbox", { name: "Friend’s PIN" }).fill(pinOwner.pin);
  await page.getByRole("button", { name: "Message" }).click();
  await page.getByText("No messages yet").waitFor();

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("tab", { name: "Discover" })).toBeVisible();
});

test("Back from a new SMS thread returns to Chats", async ({ openApp }) => {
  const page = await openApp({ session: await createUser("Maya Chen") });
  await page.getByRole("button", { name: "New", exact: true }).click();
  await page.getByRole("button", { name: "New SMS" }).click();
  await page
    .getByRole("textbox", { name: "Phone number" })
    .fill("+61491570159");
  await page.getByRole("button", { name: "Write SMS" }).click();
  await page.getByRole("textbox", { name: "Text message" }).waitFor();

  await page.getByRole("button", { name: "Back" }).click();

  await expect(
    page.getByRole("heading", { name: "Chats", exact: true }),
  ).toBeVisible();
});

test("an empty SMS thread starts in its composer", async ({ openApp }) => {
  const page = await openApp({
    session: await createUser("Maya Chen"),
    path: "/sms/61491570159",
  });

  await expect(
    page.getByRole("textbox", { name: "Text message" }),
  ).toBeFocused();
});

test("the first purchase estimates the packs for the SMS recipient", async ({
  openApp,
}) => {
  const page = await openApp({
    session: await createUser("Maya Chen"),
    path: "/sms/61491570159",
  });
  await page.getByRole("textbox", { name: "Text message" }).fill("Hello");
  await page.getByRole("button", { name: "Send SMS" }).click();

  await page.getByRole("button", { name: "Buy credit" }).click();

  await expect(page.getByRole("radio", { checked: true })).toContainText("🇦🇺");
});
