import { expect, type Page } from "@playwright/test";

import {
  createConversation,
  createUser,
  generatePhone,
  waitForSignInCode,
} from "./harness/api";
import { test } from "./harness/fixtures";
import { getDeliveryStatus, submitMessage } from "./messages/conversationPage";

const devSettings = { isToolbarHidden: false };

async function selectDevSetting(page: Page, title: string, value: string) {
  await page.getByRole("toolbar").getByRole("button", { name: /^Dev/ }).click();
  await page
    .getByRole("group", { name: title })
    .getByRole("tab", { name: value })
    .click();
  await page.getByRole("button", { name: "Done" }).click();
}

test("the dev toolbar shows the sign-in code", async ({ openApp }) => {
  const phone = await generatePhone();
  const page = await openApp({ devSettings });

  await page.getByRole("textbox", { name: "Phone number" }).fill(phone);
  await page.getByRole("button", { name: "Send me a code" }).click();

  await expect(page.getByRole("toolbar")).toContainText(
    await waitForSignInCode(phone),
  );
});

test("the dev menu disconnects and reconnects the app", async ({ openApp }) => {
  const session = await createUser("Carla Diaz");
  const peer = await createUser("Dmitri Volkov");
  const conversation = await createConversation(session, peer);
  const path = `/conversations/${conversation.id}`;
  const page = await openApp({ session, path, devSettings });
  await page.getByRole("textbox", { name: "Message" }).waitFor();

  await selectDevSetting(page, "Network", "Offline");
  await submitMessage(page, "hi");

  await expect(
    page.getByText(/^Offline/).filter({ visible: true }),
  ).toBeVisible();
  await expect(getDeliveryStatus(page, "hi")).toHaveAccessibleName("Sending");

  await selectDevSetting(page, "Network", "Cellular");

  await expect(getDeliveryStatus(page, "hi")).toHaveAccessibleName("Sent");
});

test("the dev menu replaces the address book", async ({ openApp }) => {
  const session = await createUser("Carla Diaz");
  const page = await openApp({ session, path: "/calls", devSettings });
  await page.getByRole("tab", { name: "Contacts" }).click();
  await page.getByText("Ana Ribeiro").waitFor();

  await selectDevSetting(page, "Address book", "Empty");

  await expect(page.getByText("No contacts yet")).toBeVisible();
});
