import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { saveDraft } from "../conversations/data/drafts";
import { ArchivedConversationsScreen } from "../conversations/list/ArchivedConversationsScreen";
import { startTestSync } from "../testing/chatFixtures";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import { renderScreen } from "../testing/renderScreen";
import { ChatsScreen } from "./ChatsScreen";

let chat;
let group;

beforeEach(() => {
  chat = new FakeConversation({ displayName: "Mateo García" });
  chat.addMessage({ body: "Lunch at the café?" });
  group = new FakeConversation(
    { displayName: "Kenji Mori" },
    { title: "Sunday lunch" },
  );
  group.addMessage({ body: "I can bring dessert" });
});

async function renderChats(element = <ChatsScreen />) {
  await startTestSync([chat, group]);
  await renderScreen(element);
}

function findButton(name) {
  return screen.findByRole("button", { name });
}

async function chooseAction(label) {
  await fireEvent(await findButton(/^Mateo/), "longPress");
  await fireEvent.press(await findButton(label));
}

function enterSearch(text) {
  return fireEvent.changeText(
    screen.getByPlaceholderText("Search chats and messages"),
    text,
  );
}

test("an account without chats shows the empty state and no search field", async () => {
  await startTestSync([]);

  await renderScreen(<ChatsScreen />);

  expect(await screen.findByText(/No chats yet/)).toBeOnTheScreen();
  expect(screen.queryByPlaceholderText("Search chats and messages")).toBeNull();
});

describe("a row", () => {
  test("names the sender in a group", async () => {
    await renderChats();

    expect(
      await findButton(
        /^Sunday lunch, 1 unread message, Kenji: I can bring dessert/,
      ),
    ).toBeOnTheScreen();
  });

  test("shows who is typing until their message arrives", async () => {
    await renderChats();
    await act(() =>
      fakeServer.publishEvent("conversation:typing", {
        conversationId: group.id,
        user: group.peer,
      }),
    );
    expect(screen.getByText("Kenji is typing…")).toBeOnTheScreen();

    await act(() => group.publishMessage({ body: "Or fruit" }));

    expect(await screen.findByText("Or fruit")).toBeOnTheScreen();
  });

  test("shows that a friend is online", async () => {
    await renderChats();

    await act(() =>
      fakeServer.publishEvent("presence:changed", {
        userId: chat.peer.id,
        isOnline: true,
      }),
    );

    expect(await findButton(/^Mateo.*Online/)).toBeOnTheScreen();
  });

  test("shows a draft once everything is read", async () => {
    await renderChats();
    await act(() => saveDraft(chat.id, "Yes,\nat one"));

    await chooseAction("Mark as read");

    expect(await findButton(/Draft: Yes, at one/)).toBeOnTheScreen();
  });
});

describe("the long-press menu", () => {
  test.each([
    ["Pin", /^Mateo.*Pinned/],
    ["Mute", /^Mateo.*Muted/],
    ["Archive", /^Archived/],
  ])("applies %s", async (label, expectedName) => {
    await renderChats();

    await chooseAction(label);

    expect(await findButton(expectedName)).toBeOnTheScreen();
  });

  test("deletes after a confirmation", async () => {
    await renderChats();
    await chooseAction("Delete");
    await screen.findByText("Delete this chat?");

    await fireEvent.press(
      screen.getAllByRole("button", { name: "Delete" }).at(-1),
    );

    await waitFor(() => expect(chat.getHistory()).toEqual([]));
    expect(screen.queryByText("Lunch at the café?")).toBeNull();
  });

  test("unarchives from the archive", async () => {
    chat.updateSettings({ archived: true });
    await renderChats(<ArchivedConversationsScreen />);

    await chooseAction("Unarchive");

    expect(await screen.findByText("No archived chats")).toBeOnTheScreen();
  });
});

describe("search", () => {
  test("finds chats, friends and messages while offline", async () => {
    const friend = {
      id: "friend-id",
      displayName: "Lunch Lady",
      handle: "lady",
      avatarUrl: null,
    };
    fakeServer.onRequest("get", "/friends", {
      items: [friend],
      nextCursor: null,
    });
    await renderChats();
    await act(() => fakeServer.setReachable(false));

    await enterSearch("lunch");

    expect(await screen.findByText("Lunch at the café?")).toBeOnTheScreen();
    expect(screen.getByText("Sunday lunch")).toBeOnTheScreen();
    expect(screen.getByText("Lunch Lady")).toBeOnTheScreen();
  });

  test("opens a result at its message", async () => {
    await renderChats();
    const navigateSpy = jest.spyOn(router, "navigate");
    await enterSearch("cafe");

    await fireEvent.press(await screen.findByText("Lunch at the café?"));

    expect(navigateSpy).toHaveBeenCalledWith(
      `/conversations/${chat.id}?sequence=1`,
    );
  });

  test("says when nothing matches", async () => {
    await renderChats();

    await enterSearch("zebra");

    expect(
      await screen.findByText(/No chat, friend or message/),
    ).toBeOnTheScreen();
  });
});
