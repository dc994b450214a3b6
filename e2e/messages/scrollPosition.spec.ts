import { expect } from "@playwright/test";

import {
  createConversation,
  createFriendship,
  createUser,
  emitEvent,
  sendMessage,
} from "../harness/api";
import { expectVerticalPosition } from "../harness/expectVerticalPosition";
import { test } from "../harness/fixtures";
import { pauseRequests } from "../harness/pauseRequests";
import { getMessage } from "./conversationPage";

const MESSAGE_COUNT = 120;

test("the scroll position holds when history loads and when a message arrives", async ({
  openApp,
}) => {
  const [session, peerSession] = await Promise.all([
    createUser("Sam Okafor"),
    createUser("Ana Ribeiro"),
  ]);
  await createFriendship(session, peerSession);
  const { id } = await createConversation(session, peerSession);
  for (let sequence = 1; sequence <= MESSAGE_COUNT; sequence += 1) {
    await sendMessage(
      peerSession,
      id,
      `Note ${sequence}${"\nMore".repeat(sequence % 3)}`,
    );
  }
  await emitEvent(session, "message:read", {
    conversationId: id,
    sequence: MESSAGE_COUNT,
  });
  const page = await openApp({ session, path: `/conversations/${id}` });
  const timeline = page.getByTestId("timeline");
  const getScrollTop = () => timeline.evaluate((element) => element.scrollTop);
  await expect(page.getByText("Note 117", { exact: true })).toBeInViewport();

  // The latest page starts at message 71. The one before it is held until the list rests at its top.
  const resumeHistory = await pauseRequests(page, /\/messages\?/);
  const anchor = page.getByText("Note 75", { exact: true });
  await timeline.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(page.getByText(/^Note 71/).last()).toBeInViewport({
      timeout: 500,
    });
    expect(await getScrollTop()).toBe(0);
  }).toPass();
  // Hovering waits until the element has stopped moving.
  await anchor.hover();
  const expectedBox = await anchor.boundingBox();

  resumeHistory();
  await expect.poll(getScrollTop).toBeGreaterThan(1000);
  await expectVerticalPosition(anchor, expectedBox.y);

  await sendMessage(peerSession, id, "A new message");
  await expect(
    page.getByRole("button", { name: "1 unread message", exact: true }),
  ).toBeVisible();
  await expectVerticalPosition(anchor, expectedBox.y);
});

test("a conversation that opens at its last unread message follows new ones", async ({
  openApp,
}) => {
  const session = await createUser("Sam Okafor");
  const peerSession = await createUser("Ana Ribeiro");
  await createFriendship(session, peerSession);
  const { id } = await createConversation(peerSession, session);
  for (let sequence = 1; sequence <= 30; sequence += 1) {
    await sendMessage(peerSession, id, `Note ${sequence}`);
  }
  await emitEvent(session, "message:read", {
    conversationId: id,
    sequence: 29,
  });
  const page = await openApp({ session, path: `/conversations/${id}` });
  await expect(getMessage(page, "Note 30")).toBeInViewport();

  await sendMessage(peerSession, id, `A new message${"\nMore".repeat(9)}`);

  await expect(getMessage(page, "A new message")).toBeInViewport({
    ratio: 0.9,
  });
});
