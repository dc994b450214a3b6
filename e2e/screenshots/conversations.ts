import {
  createConversation,
  createFriendship,
  createUser,
  requestApi,
  sendMessage,
  signInDemoUser,
} from "../harness/api";
import { test } from "../harness/fixtures";

async function openConversation(page, displayName) {
  await page.getByRole("button", { name: displayName }).click();
  await page.getByTestId("message").first().waitFor();
}

async function sendText(page, t, text) {
  await page
    .getByPlaceholder(t("messages:composer.placeholder"), { exact: true })
    .fill(text);
  await page.getByRole("button", { name: t("send"), exact: true }).click();
}

async function createFriendConversation(peerName) {
  const session = await createUser("Sam Okafor");
  const peerSession = await createUser(peerName);
  await createFriendship(session, peerSession);
  const { id } = await createConversation(session, peerSession);
  return { session, peerSession, id, path: `/conversations/${id}` };
}

test("chats", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ session: await signInDemoUser("sam") });
  await page.getByText("Ana Ribeiro").waitFor();
  await captureScreen(page, "chats");

  await page.getByPlaceholder(t("conversations:search.chats")).fill("Zoe");
  await page.getByText(t("noResults")).waitFor();
  await captureScreen(page, "chats-no-results");

  await page
    .getByRole("button", { name: t("conversations:list.new"), exact: true })
    .click();
  await page.getByText("Ana Ribeiro").waitFor();
  await captureScreen(page, "chats-new");
});

test("chats-empty", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ session: await signInDemoUser("noor") });
  await page.getByText(t("conversations:list.emptyTitle")).waitFor();
  await captureScreen(page, "chats-empty");

  await page
    .getByRole("button", { name: t("conversations:list.new"), exact: true })
    .click();
  await page.getByText(t("conversations:new.emptyTitle")).waitFor();
  await captureScreen(page, "chats-new-empty");
});

test("chats-error", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    devSettings: { networkType: "none" },
  });
  await page.getByText(t("conversations:list.error")).waitFor();
  await captureScreen(page, "chats-error");
});

test("conversation", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ session: await signInDemoUser("sam") });
  await openConversation(page, "Ana Ribeiro");
  await captureScreen(page, "conversation");

  await page.getByRole("button", { name: t("back"), exact: true }).click();
  await openConversation(page, "Omar Haddad");
  await captureScreen(page, "conversation-bidirectional");
});

test("conversation-states", async ({ openApp, captureScreen, t }) => {
  const { session, peerSession, id, path } = await createFriendConversation(
    "Maximiliana Wolfeschlegel-Steinhausen",
  );
  const page = await openApp({ session, path });
  await page.getByText(t("conversations:detail.empty")).waitFor();
  await captureScreen(page, "conversation-empty");

  await sendMessage(
    peerSession,
    id,
    `https://example.com/${"photos".repeat(12)}`,
  );
  await sendMessage(peerSession, id, "🎉");
  await requestApi("put", `/blocks/${session.user.id}`, {
    session: peerSession,
  });
  await sendText(page, t, "Are you still there?");
  await page.getByRole("button", { name: t("retry") }).waitFor();
  await captureScreen(page, "conversation-failed");

  await page
    .getByPlaceholder(t("messages:composer.placeholder"), { exact: true })
    .fill("A very long story. ".repeat(425));
  await captureScreen(page, "conversation-too-long");
});

test("conversation-offline", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ session: await signInDemoUser("sam") });
  await openConversation(page, "Leila Karimi");
  await page.context().setOffline(true);
  await sendText(page, t, "I’m on the train, see you in ten minutes");
  await page.getByText(t("shell:reconnecting")).last().waitFor();
  await captureScreen(page, "conversation-offline");
});
