import { randomUUID } from "node:crypto";

import {
  createConversation,
  createUser,
  emitEvent,
  requestApi,
  sendMessage,
  signInDemoUser,
} from "../harness/api";
import { test } from "../harness/fixtures";
import { pauseRequests } from "../harness/pauseRequests";
import {
  closeSheet,
  getButton,
  getComposerInput,
  LONG_PRESS,
  openConversation,
} from "../messages/conversationPage";

async function openMenu(page, t, text) {
  await page.getByTestId("message").getByText(text).last().click(LONG_PRESS);
  await getButton(page, t("messages:actions.copy")).waitFor();
}

async function sendText(page, t, text) {
  await getComposerInput(page, t).fill(text);
  await getButton(page, t("send")).click();
  await page
    .getByRole("img", { name: t("messages:status.sending") })
    .waitFor({ state: "hidden" });
}

test("message-actions", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ session: await signInDemoUser("sam") });
  const input = getComposerInput(page, t);
  const pressButton = (key) => getButton(page, t(key)).click();
  const body = "Who has a picnic blanket?";
  await openConversation(page, "Sunday lunch");
  await page.getByText("This is the salad I meant").waitFor();
  await captureScreen(page, "group-conversation");

  await getButton(
    page,
    t("messages:reactions.label", { emoji: "❤️", userCount: 1 }),
  ).click(LONG_PRESS);
  await page.getByRole("heading", { name: "❤️" }).waitFor();
  await captureScreen(page, "message-reactions");

  await closeSheet(page);
  await sendText(page, t, body);
  await openMenu(page, t, body);
  await captureScreen(page, "message-menu");

  for (const [name, buttonKey] of [
    ["emoji-picker", "messages:reactions.more"],
    ["read-by", "messages:actions.readBy"],
    ["delete", "messages:actions.delete"],
  ]) {
    await pressButton(buttonKey);
    await captureScreen(page, `message-${name}`);
    await closeSheet(page);
    await openMenu(page, t, body);
  }

  await pressButton("messages:actions.forward");
  await page.getByRole("checkbox", { name: "Kenji Mori" }).click();
  await captureScreen(page, "message-forward");

  await page.getByRole("searchbox").last().fill("Zoe");
  await captureScreen(page, "message-forward-no-results");

  await closeSheet(page);
  await openMenu(page, t, body);
  await pressButton("messages:actions.reply");
  await input.fill("Maybe @");
  await page.getByText("@kenji").last().waitFor();
  await captureScreen(page, "message-reply-mention");
});

test("message-read-by-states", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ session: await signInDemoUser("sam") });
  const membersPattern = /\/members$/;
  await page.route(membersPattern, (route) => route.abort());
  await openConversation(page, "Sunday lunch");
  await sendText(page, t, "See you at noon");
  await openMenu(page, t, "See you at noon");
  const resumeMembers = await pauseRequests(page, membersPattern);
  await getButton(page, t("messages:actions.readBy")).click();
  await captureScreen(page, "message-read-by-loading");

  resumeMembers();
  await getButton(page, t("retry")).waitFor();
  await captureScreen(page, "message-read-by-error");
});

test("message-variants", async ({ openApp, captureScreen, t }) => {
  const session = await createUser("Sam Okafor");
  const peerSession = await createUser("Inés Duarte");
  const { id } = await createConversation(peerSession, session);
  await sendMessage(peerSession, id, "Here are the house rules. ".repeat(40));
  const question = await sendMessage(
    peerSession,
    id,
    "Directions: example.com/casa_azul. Or ring +44 20 7946 0018",
  );
  const mistake = await sendMessage(peerSession, id, "Door 4411");
  const reply = await emitEvent(session, "message:send", {
    id: randomUUID(),
    conversationId: id,
    kind: "text",
    body: "Found it, thanks!",
    replyTo: question.id,
  });
  await requestApi("delete", `/messages/${mistake.id}?scope=all`, {
    session: peerSession,
  });
  await requestApi("patch", `/messages/${reply.id}`, {
    session,
    body: { body: "Found it, thank you!" },
  });
  await requestApi("put", `/messages/${reply.id}/reaction`, {
    session: peerSession,
    body: { emoji: "😍" },
  });

  const page = await openApp({ session });
  await openConversation(page, "Inés Duarte");
  await page.getByText(t("messages:relationship.none")).waitFor();
  await page.getByText(t("messages:readMore")).waitFor();
  await captureScreen(page, "message-variants");

  await page.getByRole("link", { name: "+44 20 7946 0018" }).click();
  await getButton(page, t("messages:links.copyNumber")).waitFor();
  await captureScreen(page, "message-phone-number");

  await closeSheet(page);
  await openMenu(page, t, "Found it, thank you!");
  await getButton(page, t("messages:actions.edit")).click();
  await captureScreen(page, "message-edit");

  await openMenu(page, t, t("messages:readMore"));
  await captureScreen(page, "message-menu-incoming");

  await getButton(page, t("messages:actions.forward")).click();
  await page.getByRole("checkbox").click();
  await getButton(page, t("messages:actions.forward")).click();
  await page.getByText(t("messages:forwarding.done")).waitFor();
  await captureScreen(page, "message-forwarded");
});
