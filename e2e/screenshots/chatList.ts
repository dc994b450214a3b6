import { createConversation, emitEvent, signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";

async function dragRow(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  const startX = x + width / 2 - distance / 2;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test("chat-list", async ({ openApp, captureScreen, t, language }) => {
  const session = await signInDemoUser("sam");
  const anaSession = await signInDemoUser("ana");
  const page = await openApp({ session });
  const getRow = (name) =>
    page.getByRole("button", { name: new RegExp(`^${name}`) });
  const getAction = (key) =>
    page
      .getByRole("button", { name: t(`chats:actions.${key}`), exact: true })
      .last();
  await getRow("Ana Ribeiro").waitFor();
  const { id: conversationId } = await createConversation(session, anaSession);
  await emitEvent(anaSession, "conversation:typing", { conversationId });
  await page.getByText(t("chats:typing.peer")).waitFor();
  await captureScreen(page, "chat-list");

  await dragRow(page, getRow("Kenji Mori"), language === "ar" ? 260 : -260);
  await getAction("archive").waitFor();
  await captureScreen(page, "chat-list-swipe");

  await getAction("archive").click();
  await getRow(t("chats:archive.title")).click();
  await getRow("Kenji Mori").click({ delay: 1_000 });
  await getAction("unarchive").waitFor();
  await captureScreen(page, "chat-list-archived-menu");

  await getAction("unarchive").click();
  await getAction("unarchive").waitFor({ state: "hidden" });
  await page.getByRole("button", { name: t("back"), exact: true }).click();
  await page.getByPlaceholder(t("conversations:search.chats")).fill("lunch");
  await page.getByText(t("chats:search.messages"), { exact: true }).waitFor();
  await captureScreen(page, "chat-list-search");
});
