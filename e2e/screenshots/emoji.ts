import { sendMessage } from "../harness/api";
import { test } from "../harness/fixtures";
import { createFriendConversation } from "../media/mediaFixtures";

test("emoji-picker", async ({ openApp, captureScreen, t }) => {
  const { sender, recipient, conversationId, path } =
    await createFriendConversation();
  await sendMessage(sender, conversationId, "We got the flat!");
  const page = await openApp({ session: recipient, path });
  const pressButton = (name: string) =>
    page.getByRole("button", { name, exact: true }).click();
  async function openPicker() {
    await page
      .getByTestId("message")
      .getByText("We got the flat!")
      .click({ delay: 800 });
    await pressButton(t("messages:reactions.more"));
  }

  await openPicker();
  await page.getByRole("searchbox").fill("qqq");
  await page.getByText(t("emoji:noResults")).waitFor();
  await captureScreen(page, "emoji-no-results");

  await page.getByRole("searchbox").fill("hand");
  await pressButton(t("emoji:changeSkinTone"));
  await pressButton(t("emoji:skinTones.medium"));
  await pressButton(t("emoji:changeSkinTone"));
  await captureScreen(page, "emoji-skin-tones");

  await pressButton("👏🏽");
  await page
    .getByLabel(t("emoji:skinTones.default"))
    .waitFor({ state: "hidden" });
  await openPicker();
  await page.getByText(t("emoji:categories.recent")).waitFor();
  await captureScreen(page, "emoji-picker");

  await page.getByRole("tab", { name: t("emoji:categories.food") }).click();
  await page.getByText("🍉").waitFor();
  await captureScreen(page, "emoji-category");
});
