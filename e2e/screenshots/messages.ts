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

const LONG_PRESS = { delay: 900 };

test("message-actions", async ({ openApp, captureScreen, t }) => {
  const page = await openApp({ session: await signInDemoUser("sam") });
  const input = page.getByPlaceholder(t("messages:composer.placeholder"), {
    exact: true,
  });
  const pressButton = (key) =>
    page
      .getByRole("button", { name: t(key), exact: true })
      .last()
      .click();
  const openMenu = () =>
    page
      .getByTestId("message")
      .getByText("Who has a picnic blanket?")
      .last()
      .click(LONG_PRESS);
  const closeSheet = () => page.mouse.click(200, 10);

  await page.getByRole("button", { name: "Sunday lunch" }).click();
  await page.getByTestId("message").first().waitFor();
  await captureScreen(page, "group-conversation");

  await input.fill("Who has a picnic blanket?");
  await pressButton("send");
  await page
    .getByRole("img", { name: t("messages:status.sending") })
    .waitFor({ state: "hidden" });
  await openMenu();
  await captureScreen(page, "message-menu");

  for (const [name, buttonKey] of [
    ["emoji-picker", "messages:reactions.more"],
    ["read-by", "messages:actions.readBy"],
    ["forward", "messages:actions.forward"],
  ]) {
    await pressButton(buttonKey);
    await captureScreen(page, `message-${name}`);
    await closeSheet();
    await openMenu();
  }

  await pressButton("messages:actions.reply");
  await input.fill("Maybe @");
  await page.getByText("@kenji", { exact: true }).last().waitFor();
  await captureScreen(page, "message-reply-mention");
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

  const page = await openApp({ session, path: `/conversations/${id}` });
  await page.getByText(t("messages:relationship.none")).waitFor();
  await page.getByText(t("messages:readMore")).waitFor();
  await captureScreen(page, "message-variants");
});
