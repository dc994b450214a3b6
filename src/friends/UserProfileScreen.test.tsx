import { screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import { queryClient } from "../api/queryClient";
import { startTestSync } from "../testing/chatFixtures";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import {
  createUserProfile,
  serveUserProfiles,
} from "../testing/friendFixtures";
import { pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { UserProfileScreen } from "./UserProfileScreen";
import { getUserProfileOptions } from "./useUserProfile";

function renderProfile(overrides = {}) {
  const profile = { ...createUserProfile("Ana"), ...overrides };
  serveUserProfiles([profile]);
  return renderScreen(<UserProfileScreen userId={profile.id} />);
}

test("the profile shows the name and the mutual friend count", async () => {
  await renderProfile({ mutualFriendCount: 2 });

  expect(await screen.findByRole("heading", { name: "Ana" })).toBeOnTheScreen();
  expect(screen.getByText("2 mutual friends")).toBeOnTheScreen();
});

test.each([
  ["none", "Add friend", "Request sent"],
  ["request_sent", "Cancel request", "Add friend"],
  ["request_received", "Accept", "Friends"],
  ["request_received", "Decline", "Add friend"],
  ["blocked", "Unblock", "Add friend"],
])(
  "with relationship %s, %s leads to %s",
  async (relationship, buttonName, expectedText) => {
    await renderProfile({ relationship });

    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test("a friend is removed after confirmation", async () => {
  await renderProfile({ relationship: "friend" });

  await pressButton("Remove friend");
  await pressButton("Remove");

  expect(await screen.findByText("Add friend")).toBeOnTheScreen();
});

test("blocking removes the Message action", async () => {
  await renderProfile();

  await pressButton("Block this person");
  await pressButton("Block");

  expect(await screen.findByText("Unblock")).toBeOnTheScreen();
  expect(screen.queryByText("Message")).not.toBeOnTheScreen();
});

test("canceling the confirmation sends no block request", async () => {
  await renderProfile();

  await pressButton("Block this person");
  await pressButton("Cancel");

  expect(fakeServer.getRequests("put", "/blocks/{id}")).toEqual([]);
});

test("Message opens the private conversation", async () => {
  const conversation = new FakeConversation();
  await startTestSync([conversation]);
  const { getPathname } = await renderProfile(conversation.peer);

  await pressButton("Message");

  await waitFor(() =>
    expect(getPathname()).toBe(`/conversations/${conversation.id}`),
  );
});

test.each([
  ["Call", "app_voice"],
  ["Video", "app_video"],
])(
  "%s reports that the server refused the invitation",
  async (buttonName, kind) => {
    const profile = createUserProfile("Ana");
    await startTestSync([]);
    fakeServer.onEvent(
      "call:invite",
      new ApiError("recipient_unavailable", ""),
    );
    await renderProfile(profile);

    await pressButton(buttonName);

    expect(
      await screen.findByText("This person is unavailable."),
    ).toBeOnTheScreen();
    expect(fakeServer.getEvents("call:invite")).toMatchObject([
      { calleeId: profile.id, kind },
    ]);
  },
);

test("the user's own profile has no actions", async () => {
  await renderProfile({ relationship: "self" });

  await screen.findByText("This is you");

  expect(screen.getByRole("button")).toHaveAccessibleName("Back");
});

test("an unknown user is reported as unavailable", async () => {
  serveUserProfiles([]);

  await renderScreen(<UserProfileScreen userId="unknown" />);

  expect(await screen.findByText("Profile unavailable")).toBeOnTheScreen();
});

test("a cached profile stays visible while offline", async () => {
  const profile = createUserProfile("Ana");
  queryClient.setQueryData(getUserProfileOptions(profile.id).queryKey, profile);
  fakeServer.setReachable(false);

  await renderProfile(profile);

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Ana" })).toBeOnTheScreen();
});
