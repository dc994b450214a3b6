import { expect } from "@playwright/test";

import {
  createConversation,
  createFriendship,
  createUser,
  requestApi,
} from "../harness/api";
import { test } from "../harness/fixtures";
import {
  getDeliveryStatus,
  getMessage,
  submitMessage,
} from "./conversationPage";

// Well below the 30 s polling interval, so that the socket has to deliver the message.
const LIVE_DELIVERY_TIMEOUT_MS = 10_000;

async function createFriends() {
  const sender = await createUser("Alice Moreau");
  const recipient = await createUser("Bruno Costa");
  await createFriendship(sender, recipient);
  return { sender, recipient };
}

test("a message reaches an online friend, and is delivered and then read", async ({
  openApp,
}) => {
  const { sender, recipient } = await createFriends();
  const recipientPage = await openApp({ session: recipient });
  await recipientPage.getByText("No chats yet").waitFor();
  const senderPage = await openApp({ session: sender });
  await senderPage.getByRole("button", { name: "New", exact: true }).click();
  await senderPage.getByRole("button", { name: /^Bruno Costa/ }).click();

  await submitMessage(senderPage, "hi");

  const conversationRow = recipientPage.getByRole("button", {
    name: /^Alice Moreau, 1 unread message, hi/,
  });
  await expect(conversationRow).toBeVisible({
    timeout: LIVE_DELIVERY_TIMEOUT_MS,
  });
  const deliveryStatus = getDeliveryStatus(senderPage, "hi");
  await expect(deliveryStatus).toHaveAccessibleName("Delivered");

  await conversationRow.click();

  await expect(getMessage(recipientPage, "hi")).toBeVisible();
  await expect(deliveryStatus).toHaveAccessibleName("Read");
});

test("a message written offline is sent on reconnection without user action", async ({
  openApp,
}) => {
  const { sender, recipient } = await createFriends();
  const conversation = await createConversation(sender, recipient);
  const path = `/conversations/${conversation.id}`;
  const page = await openApp({ session: sender, path });
  await page.getByRole("textbox", { name: "Message" }).waitFor();
  await page.context().setOffline(true);
  await page
    .getByText(/^Offline/)
    .filter({ visible: true })
    .waitFor();

  await submitMessage(page, "on my way");

  const deliveryStatus = getDeliveryStatus(page, "on my way");
  await expect(deliveryStatus).toHaveAccessibleName("Sending");

  await page.context().setOffline(false);

  await expect(deliveryStatus).toHaveAccessibleName("Sent");
  expect(
    await requestApi("get", `${path}/messages`, { session: recipient }),
  ).toMatchObject({ items: [{ body: "on my way" }] });
});
