import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Linking } from "react-native";

import {
  createUserProfile,
  serveUserProfiles,
} from "../../testing/friendFixtures";
import { enterText, pressButton } from "../../testing/interactions";
import {
  createFriendConversation,
  renderConversation,
} from "../../testing/renderConversation";
import { createCurrentUser } from "../../testing/startTestSession";

const OUTGOING_FIELDS = { senderId: createCurrentUser().id };
const GROUP = {
  title: "Lunch",
  otherPeers: [{ displayName: "Kenji Mori", handle: "kenji" }],
};

describe("text", () => {
  test("a link opens without the full stop after it", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderConversation(
      createFriendConversation({
        body: "See https://example.com/c/my_daily_news.",
      }),
    );

    await fireEvent.press(screen.getByRole("link"));

    expect(openUrl).toHaveBeenCalledWith("https://example.com/c/my_daily_news");
  });

  test("Read more reveals the end of a long message", async () => {
    await renderConversation(
      createFriendConversation({ body: `${"word ".repeat(200)}ending` }),
    );
    expect(screen.queryByText(/ending/)).toBeNull();

    await fireEvent.press(screen.getByText("Read more"));

    expect(screen.getByText(/ending$/)).toBeOnTheScreen();
  });
});

describe("groups", () => {
  test("consecutive messages name their sender once", async () => {
    const conversation = createFriendConversation({}, GROUP);
    conversation.addMessage();

    await renderConversation(conversation);

    expect(screen.getAllByText("Ana")).toHaveLength(1);
  });

  test("a suggestion completes a mention", async () => {
    await renderConversation(createFriendConversation({}, GROUP));

    await enterText("Message", "Ask @mor");
    await pressButton(/Kenji Mori/);

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Ask @kenji ");
  });

  test("Read by lists the members of a large group", async () => {
    const otherPeers = [...GROUP.otherPeers, ...Array(20).fill({})];
    await renderConversation(
      createFriendConversation(OUTGOING_FIELDS, { ...GROUP, otherPeers }),
    );

    await fireEvent(screen.getByText("Door 4411"), "longPress");
    await pressButton("Read by");

    expect(await screen.findByText("Kenji Mori")).toBeOnTheScreen();
  });

  test.each([0, 1])("Read by counts %d readers", async (readCount) => {
    const conversation = createFriendConversation(OUTGOING_FIELDS, GROUP);
    conversation.addReceipt(conversation.peer.id, { read: readCount });
    await renderConversation(conversation);

    await fireEvent(screen.getByText("Door 4411"), "longPress");
    await pressButton("Read by");

    const heading = await screen.findByRole("heading", { name: "Read" });
    expect(heading.parent).toHaveTextContent(`Read${readCount}`);
  });
});

test("a non-friend's conversation offers to add them", async () => {
  const conversation = createFriendConversation();
  serveUserProfiles([{ ...createUserProfile("Ana"), ...conversation.peer }]);
  await renderConversation(conversation);

  await pressButton("Add friend");

  expect(await screen.findByText(/waiting for an answer/)).toBeOnTheScreen();
});

test("a notice replaces the composer until the user unblocks the peer", async () => {
  const conversation = createFriendConversation();
  serveUserProfiles([
    { ...createUserProfile("Ana", "blocked"), ...conversation.peer },
  ]);
  await renderConversation(conversation);
  await screen.findByText(/Unblock this person to/);
  expect(screen.queryByLabelText("Message")).toBeNull();

  await pressButton("Unblock");

  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});

test("a notice replaces the composer after the peer has deleted their account", async () => {
  const conversation = createFriendConversation();
  conversation.peers.pop();

  await renderConversation(conversation);

  expect(screen.getByText(/no longer send messages/)).toBeOnTheScreen();
});

test("a screen reader announces incoming messages only", async () => {
  const conversation = createFriendConversation();
  await renderConversation(conversation);
  const announceSpy = jest
    .spyOn(AccessibilityInfo, "announceForAccessibility")
    .mockClear();

  await act(async () => {
    conversation.publishMessage(OUTGOING_FIELDS);
    conversation.publishMessage({ body: "On my way" });
  });

  await screen.findByText("On my way");
  expect(announceSpy.mock.calls).toEqual([["Ana: On my way"]]);
});
