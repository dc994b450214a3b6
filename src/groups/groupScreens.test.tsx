import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import { ConversationInfoScreen } from "../shell/ConversationInfoScreen";
import { serveConversations, startTestSync } from "../testing/chatFixtures";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import {
  createUserProfile,
  serveUserProfiles,
} from "../testing/friendFixtures";
import { enterText, pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { AddMembersScreen } from "./AddMembersScreen";
import { NewGroupScreen } from "./NewGroupScreen";

const MEMBER_PATH = "/conversations/{id}/members/{userId}";
const ana = createUserProfile("Ana", "friend");
const kenji = createUserProfile("Kenji", "friend");

async function startWithGroup({
  role = "admin",
  otherPeers = [{ displayName: "Omar", handle: "omar" }],
} = {}) {
  const group = new FakeConversation(ana, {
    title: "Sunday lunch",
    otherPeers,
  });
  group.role = role;
  serveUserProfiles([ana, kenji]);
  await startTestSync([group]);
  return group;
}

async function renderGroupInfo(options) {
  const group = await startWithGroup(options);
  await renderScreen(<ConversationInfoScreen conversationId={group.id} />);
  return group;
}

async function selectFriend(name) {
  await fireEvent.press(await screen.findByRole("checkbox", { name }));
}

describe("New group", () => {
  test("creates the group from the selected friends and opens it", async () => {
    const group = await startWithGroup();
    fakeServer.onRequest("post", "/conversations", group.getSnapshot());
    const { getPathname } = await renderScreen(<NewGroupScreen />);

    await enterText("Group name", "Sunday lunch");
    await selectFriend(/Ana/);
    await selectFriend(/Kenji/);
    await pressButton(/Deselect .*Kenji/);
    await pressButton("Create group");

    await waitFor(() =>
      expect(getPathname()).toBe(`/conversations/${group.id}`),
    );
    expect(fakeServer.getRequests("post", "/conversations")).toMatchObject([
      { body: { title: "Sunday lunch", memberIds: [ana.id] } },
    ]);
  });

  test.each([
    [" ", "Give the group a name."],
    ["x".repeat(81), /up to 80 characters/],
  ])("explains an invalid name", async (title, expectedError) => {
    await startWithGroup();
    await renderScreen(<NewGroupScreen />);

    await enterText("Group name", title);
    await selectFriend(/Ana/);
    await pressButton("Create group");

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test("keeps the name and the selection after a failure", async () => {
    await startWithGroup();
    fakeServer.onRequest(
      "post",
      "/conversations",
      new ApiError("not_friends", ""),
    );
    await renderScreen(<NewGroupScreen />);

    await enterText("Group name", "Picnic");
    await selectFriend(/Ana/);
    await pressButton("Create group");

    expect(await screen.findByText(/only add your friends/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Group name")).toHaveDisplayValue("Picnic");
    expect(screen.getByRole("checkbox", { name: /Ana/ })).toBeChecked();
  });
});

describe("Add members", () => {
  test("lists and adds only friends who are not members", async () => {
    const group = await startWithGroup();
    fakeServer.onRequest(
      "post",
      "/conversations/{id}/members",
      group.getSnapshot(),
    );
    const { getPathname } = await renderScreen(
      <AddMembersScreen groupId={group.id} />,
    );
    await selectFriend(/Kenji/);
    await waitFor(() =>
      expect(screen.getAllByRole("checkbox")).toHaveLength(1),
    );

    await pressButton("Add to group");

    await waitFor(() =>
      expect(getPathname()).toBe(`/conversations/${group.id}/info`),
    );
    expect(
      fakeServer.getRequests("post", "/conversations/{id}/members"),
    ).toMatchObject([{ body: { userIds: [kenji.id] } }]);
  });

  test("refuses a 257th member", async () => {
    const group = await startWithGroup({ otherPeers: Array(254).fill({}) });
    await renderScreen(<AddMembersScreen groupId={group.id} />);
    await waitFor(() =>
      expect(screen.getAllByRole("checkbox")).toHaveLength(1),
    );

    await selectFriend(/Kenji/);

    expect(
      await screen.findByText("Groups allow up to 256 members."),
    ).toBeOnTheScreen();
  });
});

describe("Conversation info", () => {
  test("has a title while the conversation loads", async () => {
    await startTestSync([]);
    fakeServer.onRequest(
      "get",
      "/conversations/{id}",
      () => new Promise(() => undefined),
    );

    await renderScreen(<ConversationInfoScreen conversationId="uncached" />);

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
    expect(screen.getByText("Chat info")).toBeOnTheScreen();
  });

  test("offers a member no admin controls", async () => {
    await renderGroupInfo({ role: "member" });

    await pressButton(/Ana/);

    expect(await screen.findByText("View profile")).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", {
        name: /Add members|Rename|Make admin|Remove from/,
      }),
    ).toBeNull();
  });

  test("filters the members", async () => {
    await renderGroupInfo();

    await enterText("Search members", "oma");

    expect(await screen.findByText("Omar")).toBeOnTheScreen();
    expect(screen.queryByText("Ana")).toBeNull();
  });

  test("offers Retry in place of the search field when the members fail to load", async () => {
    const group = await startWithGroup();
    fakeServer.onRequest(
      "get",
      "/conversations/{id}/members",
      new ApiError("offline", "Timeout"),
    );
    await renderScreen(<ConversationInfoScreen conversationId={group.id} />);
    await screen.findByText("Retry");
    expect(screen.queryByLabelText("Search members")).toBeNull();
    serveConversations([group]);

    await pressButton("Retry");

    expect(await screen.findByText("Omar")).toBeOnTheScreen();
  });

  test("renames the group", async () => {
    const group = await renderGroupInfo();
    fakeServer.onRequest("patch", "/conversations/{id}", ({ body }) => {
      group.title = body.title;
      group.addMessage();
      return group.getSnapshot();
    });

    await pressButton("Rename group");
    await enterText("Group name", "Picnic");
    await pressButton("Save");

    expect(
      await screen.findByRole("heading", { name: "Picnic" }),
    ).toBeOnTheScreen();
  });

  test("promotes a member", async () => {
    const group = await renderGroupInfo();
    fakeServer.onRequest("patch", MEMBER_PATH, group.getSnapshot());

    await pressButton(/Ana/);
    await pressButton("Make admin");

    await waitFor(() =>
      expect(fakeServer.getRequests("patch", MEMBER_PATH)).toMatchObject([
        { body: { role: "admin" } },
      ]),
    );
  });

  test("removes a member after confirmation", async () => {
    await renderGroupInfo();
    fakeServer.onRequest("delete", MEMBER_PATH, {});

    await pressButton(/Omar/);
    await pressButton("Remove from group");
    await pressButton("Remove");

    await waitFor(() => expect(screen.queryByText("@omar")).toBeNull());
  });

  test("names the next admin before the only admin leaves", async () => {
    await renderGroupInfo();
    await screen.findByText("Omar");

    await pressButton("Leave group");

    expect(
      await screen.findByText(/Ana.* will become the admin/),
    ).toBeOnTheScreen();
  });

  test("becomes read-only after leaving", async () => {
    const group = await renderGroupInfo();
    fakeServer.onRequest("delete", MEMBER_PATH, () => {
      group.isMember = false;
    });

    await pressButton("Leave group");
    await pressButton("Leave");

    expect(await screen.findByText(/no longer a member/)).toBeOnTheScreen();
  });

  test("deletes the conversation with a deleted account", async () => {
    const conversation = new FakeConversation(ana);
    conversation.addMessage();
    conversation.peers.pop();
    await startTestSync([conversation]);
    await renderScreen(
      <ConversationInfoScreen conversationId={conversation.id} />,
    );

    await pressButton("Delete chat");
    await pressButton("Delete");

    await waitFor(() => expect(conversation.getHistory()).toEqual([]));
  });

  test("mutes a private conversation", async () => {
    const conversation = new FakeConversation(ana);
    serveUserProfiles([ana]);
    await startTestSync([conversation]);
    await renderScreen(
      <ConversationInfoScreen conversationId={conversation.id} />,
    );

    await fireEvent.press(await screen.findByRole("switch", { name: /Mute/ }));

    await waitFor(() => expect(conversation.getState().muted).toBe(true));
  });
});
