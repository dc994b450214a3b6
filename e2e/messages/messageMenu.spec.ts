import { expect } from "@playwright/test";

import {
  createConversation,
  createFriendship,
  createUser,
  sendMessage,
} from "../harness/api";
import { test } from "../harness/fixtures";
import {
  getButton,
  getMessage,
  LONG_PRESS,
  openConversation,
} from "./conversationPage";

test("the menu shows all of a message that is taller than its space", async ({
  openApp,
}) => {
  const session = await createUser("Sam Okafor");
  const peerSession = await createUser("Ana Ribeiro");
  await createFriendship(session, peerSession);
  const { id } = await createConversation(session, peerSession);
  // It fits the timeline, whose scrolling would cancel the long press, but not the menu.
  await sendMessage(session, id, `Shopping list${"\nApples".repeat(17)}`);
  const page = await openApp({
    session,
    preparePage: (newPage) =>
      newPage.setViewportSize({ width: 390, height: 720 }),
  });
  await openConversation(page, "Ana Ribeiro");
  await page.getByRole("heading", { name: "Today" }).waitFor();

  await getMessage(page, "Shopping list").getByText("Apples").click(LONG_PRESS);

  await expect(getButton(page, "Delete")).toBeInViewport({ ratio: 0.9 });
  await expect(
    page.locator("[aria-modal]").getByText(/^Shopping list/),
  ).toBeInViewport({ ratio: 0.99 });
});
