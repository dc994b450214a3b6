import { LANGUAGES } from "../../src/i18n/languages";
import { createConversation, emitEvent, signInDemoUser } from "../harness/api";
import { test } from "../harness/fixtures";
import { pauseRequests } from "../harness/pauseRequests";
import {
  getButton,
  getComposerInput,
  getConversationRow,
  LONG_PRESS,
} from "../messages/conversationPage";

async function dragRow(page, row, distance) {
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await row.boundingBox();
  const startX = x + width / 2 - distance / 2;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

/** Corrupts the search statement on its way to the SQLite worker. */
function injectSearchFailure(page) {
  return page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message, ...options) {
      if (message.data?.source?.includes("instr(search_text")) {
        message.data.source = "SELECT data FROM missing_table";
      }
      postMessage.call(this, message, ...options);
    };
  });
}

test("chats", async ({ openApp, captureScreen, t }) => {
  const session = await signInDemoUser("sam");
  const anaSession = await signInDemoUser("ana");
  const page = await openApp({ session });
  await getConversationRow(page, "Ana Ribeiro").waitFor();
  const { id: conversationId } = await createConversation(session, anaSession);
  await emitEvent(anaSession, "conversation:typing", { conversationId });
  await page.getByText(t("chats:typing.peer")).waitFor();
  await captureScreen(page, "chats");

  const searchField = page.getByPlaceholder(t("conversations:search.chats"));
  await searchField.fill("lunch");
  await page.getByText(t("chats:search.messages"), { exact: true }).waitFor();
  await captureScreen(page, "chats-search");

  await searchField.fill("Zoe");
  await page.getByText(t("noResults"), { exact: true }).waitFor();
  await captureScreen(page, "chats-no-results");

  await getButton(page, t("conversations:list.new")).click();
  await page.getByText("@ana", { exact: true }).waitFor();
  await captureScreen(page, "chats-new");
});

test("chats-actions", async ({ openApp, captureScreen, t, language }) => {
  const page = await openApp({ session: await signInDemoUser("sam") });
  const row = getConversationRow(page, "Sunday lunch");
  const getAction = (key) => getButton(page, t(`chats:actions.${key}`));
  await row.click(LONG_PRESS);
  await getAction("delete").waitFor();
  await captureScreen(page, "chats-menu");

  await getAction("delete").click();
  await page.getByText(t("chats:deletion.title")).waitFor();
  await captureScreen(page, "chats-delete");

  await getButton(page, t("cancel")).click();
  await row.hover();
  await dragRow(
    page,
    row,
    LANGUAGES[language].direction === "rtl" ? 260 : -260,
  );
  await getAction("archive").waitFor();
  await captureScreen(page, "chats-swipe");

  await getAction("archive").click();
  await row.waitFor({ state: "hidden" });
  await getConversationRow(page, "Ana Ribeiro").click();
  await getComposerInput(page, t).fill("See you at eight");
  await getButton(page, t("back")).click();
  await page.getByText(t("chats:preview.draftPrefix")).waitFor();
  await captureScreen(page, "chats-draft");

  await getConversationRow(page, t("chats:archive.title")).click();
  await row.click(LONG_PRESS);
  await getAction("unarchive").waitFor();
  await captureScreen(page, "chats-archived");

  await getAction("unarchive").click();
  await getAction("unarchive").waitFor({ state: "hidden" });
  await captureScreen(page, "chats-archived-empty");
});

test("chats-empty", async ({ openApp, captureScreen, t }) => {
  let resumeSync;
  const page = await openApp({
    session: await signInDemoUser("noor"),
    preparePage: async (newPage) => {
      resumeSync = await pauseRequests(newPage, /\/sync$/);
    },
  });
  await getButton(page, t("conversations:list.new")).waitFor();
  await captureScreen(page, "chats-loading");

  resumeSync();
  await page.getByText(t("conversations:list.emptyTitle")).waitFor();
  await captureScreen(page, "chats-empty");

  await getButton(page, t("conversations:list.new")).click();
  await page.getByText(t("conversations:new.emptyTitle")).waitFor();
  await captureScreen(page, "chats-new-empty");
});

test("chats-error", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    devSettings: { networkType: "none" },
    path: `/conversations/${crypto.randomUUID()}`,
  });
  await page.getByText(t("conversations:detail.error")).waitFor();
  await captureScreen(page, "conversation-error");

  await getButton(page, t("back")).click();
  await page.getByText(t("conversations:list.error")).waitFor();
  await captureScreen(page, "chats-error");
});

test("chats-search-error", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ session: await signInDemoUser("sam") });
  await getConversationRow(page, "Ana Ribeiro").waitFor();
  await injectSearchFailure(page);
  await page.getByPlaceholder(t("conversations:search.chats")).fill("lunch");
  await page.getByText(t("chats:search.error")).waitFor();
  await captureScreen(page, "chats-search-error");
});
