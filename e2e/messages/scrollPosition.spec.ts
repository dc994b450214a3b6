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
import { waitForScrollEnd } from "../harness/waitForScrollEnd";
import { getButton, getMessage } from "./conversationPage";

const MESSAGE_COUNT = 120;

async function createUnreadConversation(messageCount) {
  const session = await createUser("Sam Okafor");
  const peerSession = await createUser("Ana Ribeiro");
  const { id } = await createConversation(peerSession, session);
  for (let sequence = 1; sequence <= messageCount; sequence += 1) {
    await sendMessage(peerSession, id, `Note ${sequence}`);
  }
  return { session, peerSession, id, path: `/conversations/${id}` };
}

function getUnreadSeparator(page) {
  return page.getByText("Unread messages", { exact: true });
}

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
  await waitForScrollEnd(anchor);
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

// 13 messages fit the list only without the relationship bar, and 14 overflow it by less than the bar's height.
for (const messageCount of [13, 14]) {
  test(`a non-friend's conversation stays at the separator of ${messageCount} unread messages when the profile loads`, async ({
    openApp,
  }) => {
    const { session, peerSession, path } =
      await createUnreadConversation(messageCount);
    let resumeRelationship;
    const page = await openApp({
      session,
      path,
      preparePage: async (newPage) => {
        resumeRelationship = await pauseRequests(
          newPage,
          new RegExp(`/(friends|users/${peerSession.user.id})$`),
        );
      },
    });
    await expect(getUnreadSeparator(page)).toBeInViewport();

    resumeRelationship();
    await getButton(page, "Add friend").click({ trial: true });

    await expect(getMessage(page, `Note ${messageCount}`)).not.toBeInViewport({
      ratio: 0.9,
    });
    await expect(getUnreadSeparator(page)).toBeInViewport({ ratio: 1 });
  });
}

test("a conversation shows its stored message, and moves to the separator once the unread ones have downloaded", async ({
  openApp,
}) => {
  const { session, path } = await createUnreadConversation(30);
  let resumeHistory;
  const page = await openApp({
    session,
    path,
    preparePage: async (newPage) => {
      resumeHistory = await pauseRequests(newPage, /\/messages\?/);
    },
  });
  await expect(getMessage(page, "Note 30")).toBeInViewport();

  resumeHistory();

  await expect(getUnreadSeparator(page)).toBeInViewport({ ratio: 1 });
  await expect(
    page.getByRole("button", { name: /^\d+ unread messages$/ }),
  ).toBeVisible();
});

test("a conversation that opens at its last unread message follows new ones", async ({
  openApp,
}) => {
  const { session, peerSession, id, path } = await createUnreadConversation(30);
  await createFriendship(session, peerSession);
  await emitEvent(session, "message:read", {
    conversationId: id,
    sequence: 29,
  });
  const page = await openApp({ session, path });
  await expect(getMessage(page, "Note 30")).toBeInViewport();

  await sendMessage(peerSession, id, `A new message${"\nMore".repeat(9)}`);

  await expect(getMessage(page, "A new message")).toBeInViewport({
    ratio: 0.9,
  });
});
