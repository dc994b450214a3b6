import {
  createConversation,
  createFriendship,
  createUser,
  requestApi,
  sendMessage,
  signInDemoUser,
} from "../harness/api";
import { test } from "../harness/fixtures";
import { pauseRequests } from "../harness/pauseRequests";
import {
  getButton,
  getComposerInput,
  getMessage,
  openConversation,
} from "../messages/conversationPage";

async function sendText(page, t, text) {
  await getComposerInput(page, t).fill(text);
  await getButton(page, t("send")).click();
}

async function createFriendConversation(peerName) {
  const session = await createUser("Sam Okafor");
  const peerSession = await createUser(peerName);
  await createFriendship(session, peerSession);
  const { id } = await createConversation(session, peerSession);
  return { session, peerSession, id, path: `/conversations/${id}` };
}

test("conversation", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: `/conversations/${crypto.randomUUID()}`,
  });
  await page.getByText(t("conversations:detail.notFoundMessage")).waitFor();
  await captureScreen(page, "conversation-not-found");

  await getButton(page, t("conversations:detail.goToChats")).click();
  await openConversation(page, "Ana Ribeiro");
  await captureScreen(page, "conversation");

  await getButton(page, t("back")).click();
  await page.getByPlaceholder(t("conversations:search.chats")).fill("Haddad");
  await openConversation(page, "Omar Haddad");
  await getMessage(page, "Any time").waitFor();
  await page.context().setOffline(true);
  await sendText(page, t, "I’m on the train, see you in ten minutes");
  await page.getByText(t("shell:reconnecting")).last().waitFor();
  await captureScreen(page, "conversation-offline");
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
  await getButton(page, t("retry")).waitFor();
  await captureScreen(page, "conversation-failed");

  await getButton(page, t("messages:failure.delete")).click();
  await page.getByText(t("messages:failure.deleteMessage")).waitFor();
  await captureScreen(page, "conversation-discard");

  await getButton(page, t("messages:actions.delete")).click();
  await getComposerInput(page, t).fill("A very long story. ".repeat(425));
  await captureScreen(page, "conversation-too-long");

  await requestApi("put", `/blocks/${peerSession.user.id}`, { session });
  await page.getByText(t("conversations:detail.blocked")).waitFor();
  await captureScreen(page, "conversation-blocked");

  await requestApi("delete", "/me", { session: peerSession });
  await page.reload();
  await page.getByText(t("conversations:detail.readOnly")).waitFor();
  await captureScreen(page, "conversation-deleted-account");

  await page
    .getByRole("heading", { name: t("conversations:deletedAccount") })
    .click();
  await page.getByText(t("groups:info.deletedAccount")).waitFor();
  await captureScreen(page, "conversation-info-deleted-account");
});

test("conversation-history", async ({ openApp, captureScreen, t }) => {
  const { session, peerSession, id, path } =
    await createFriendConversation("Inés Duarte");
  await sendMessage(peerSession, id, "Are you going to the market?");
  await sendMessage(peerSession, id, "I’ll send you a list");
  const historyPattern = /\/messages\?/;
  const page = await openApp({
    session,
    path,
    preparePage: (newPage) =>
      newPage.route(historyPattern, (route) => route.abort()),
  });
  await getButton(page, t("messages:loadOlder")).waitFor();
  await captureScreen(page, "conversation-history-error");

  await page.unroute(historyPattern);
  const resumeHistory = await pauseRequests(page, historyPattern);
  await getButton(page, t("messages:loadOlder")).click();
  await captureScreen(page, "conversation-history-loading");

  resumeHistory();
  await getButton(page, t("back")).click();
  for (let sequence = 1; sequence <= 24; sequence += 1) {
    await sendMessage(peerSession, id, `Shopping list, item ${sequence}`);
  }
  await page.getByText("Shopping list, item 24").waitFor();
  await openConversation(page, "Inés Duarte");
  await getButton(page, t("messages:unreadCount", { count: 24 })).waitFor({
    state: "hidden",
  });
  await captureScreen(page, "conversation-unread");

  await page.getByRole("heading", { name: "Inés Duarte" }).click();
  await page.getByText(t("friends:block.label")).waitFor();
  await captureScreen(page, "conversation-info");
});

test("conversation-loading", async ({ openApp, captureScreen, t }) => {
  const { session, peerSession, id, path } =
    await createFriendConversation("Inés Duarte");
  await sendMessage(peerSession, id, "Are you going to the market?");
  const page = await openApp({
    session,
    path,
    preparePage: (newPage) => pauseRequests(newPage, /\/sync$/),
  });
  await page
    .getByRole("heading", {
      name: t("conversations:detail.title"),
      exact: true,
    })
    .waitFor();
  await captureScreen(page, "conversation-loading");
});

test("conversation-info-loading", async ({ openApp, captureScreen }) => {
  const { session, path } = await createFriendConversation("Inés Duarte");
  const page = await openApp({
    session,
    path: `${path}/info`,
    preparePage: (newPage) => pauseRequests(newPage, /\/sync$/),
  });
  await page.getByRole("progressbar").last().waitFor();
  await captureScreen(page, "conversation-info-loading");
});

test("friend-picker-states", async ({ openApp, captureScreen, t }) => {
  const friendsPattern = /\/friends$/;
  const page = await openApp({
    session: await signInDemoUser("sam"),
    path: "/conversations/new",
    preparePage: (newPage) =>
      newPage.route(friendsPattern, (route) => route.abort()),
  });
  await getButton(page, t("retry")).waitFor();
  await captureScreen(page, "chats-new-error");

  const resumeFriends = await pauseRequests(page, friendsPattern);
  await getButton(page, t("retry")).click();
  await captureScreen(page, "chats-new-loading");

  resumeFriends();
  await getButton(page, t("retry")).waitFor();
  await pauseRequests(page, friendsPattern);
  await page.getByText(t("groups:new.title"), { exact: true }).click();
  await page.getByLabel(t("groups:name.label")).waitFor();
  await captureScreen(page, "group-new-loading");
});
