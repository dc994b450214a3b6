import { expect } from "@playwright/test";

import { createConversation, createUser, sendMessage } from "../harness/api";
import { test } from "../harness/fixtures";
import { getButton, getMessage, LONG_PRESS } from "./conversationPage";

test("the menu shows all of a message that is taller than its space", async ({
  openApp,
}) => {
  const session = await createUser("Sam Okafor");
  const { id } = await createConversation(
    session,
    await createUser("Ana Ribeiro"),
  );
  await sendMessage(session, id, `Shopping list${"\nApples".repeat(17)}`);
  const page = await openApp({ session, path: `/conversations/${id}` });
  await page.setViewportSize({ width: 390, height: 700 });
  await getButton(page, "Add friend").waitFor();

  await getMessage(page, "Shopping list").getByText("Apples").click(LONG_PRESS);

  await expect(getButton(page, "Delete")).toBeInViewport({ ratio: 0.9 });
  await expect(
    page.locator("[aria-modal]").getByText(/^Shopping list/),
  ).toBeInViewport({ ratio: 0.99 });
});
