import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createChannel, createPost } from "../channels/testing/channelFixtures";
import { setLanguage } from "../i18n/languageStore";
import { usePreferenceStore } from "../notifications/preferenceStore";
import { serveConversations } from "../testing/chatFixtures";
import { createTestServices } from "../testing/createTestServices";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import {
  createUserProfile,
  serveUserProfiles,
} from "../testing/friendFixtures";
import { pressButton } from "../testing/interactions";
import { renderApp } from "../testing/renderApp";
import { startTestSession } from "../testing/startTestSession";
import { startQuickActions } from "./quickActions";

let services;
let conversation;

beforeEach(async () => {
  services = createTestServices();
  conversation = new FakeConversation();
  conversation.addMessage({ body: "hi" });
  serveConversations([conversation]);
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
  await startTestSession(services);
});

function waitForNotifications(expectedNotifications) {
  return waitFor(() =>
    expect(services.pushGateway.getNotifications()).toMatchObject(
      expectedNotifications,
    ),
  );
}

describe("a quick action", () => {
  test.each([
    ["new_chat", "/conversations/new"],
    ["keypad", "/calls"],
    ["send_sms", "/sms/new"],
    ["my_qr_code", "/my-qr-code"],
  ])("%s opens %s from a cold start", async (actionId, expectedPath) => {
    services.quickActions.selectAction(actionId);

    const { getPathname } = await renderApp({ services });

    await waitFor(() => expect(getPathname()).toBe(expectedPath));
  });

  test("follows the language", () => {
    const stopQuickActions = startQuickActions(services);

    setLanguage("ar");
    stopQuickActions();

    expect(services.quickActions.setActions).toHaveBeenCalledWith(
      expect.arrayContaining([
        expect.objectContaining({ title: "محادثة جديدة" }),
      ]),
    );
  });
});

describe("a notification", () => {
  test("that launched the app opens its conversation above Chats", async () => {
    services.pushGateway.tapNotification(`/conversations/${conversation.id}`);
    const { getPathname } = await renderApp({ services });
    await waitFor(() =>
      expect(getPathname()).toBe(`/conversations/${conversation.id}`),
    );

    await pressButton("Back");

    await waitFor(() => expect(getPathname()).toBe("/"));
  });

  test("announces a post, unless its channel is muted", async () => {
    const channel = createChannel({
      id: "news-id",
      slug: "news",
      isFollowing: true,
    });
    const mutedChannel = createChannel({
      id: "muted-id",
      slug: "muted",
      isFollowing: true,
      isMuted: true,
    });
    fakeServer.onRequest("get", "/channels", {
      items: [channel, mutedChannel],
      nextCursor: null,
    });
    await renderApp({ services });
    await waitFor(() =>
      expect(fakeServer.getEvents("channel:subscribe")).not.toEqual([]),
    );

    await act(() => {
      fakeServer.publishEvent("post:new", createPost(mutedChannel, "Hello"));
      fakeServer.publishEvent("post:new", createPost(channel, "Hello"));
    });

    await waitForNotifications([{ path: "/c/news" }]);
  });

  test("announces a new friend request, but not an earlier one", async () => {
    const earlierProfile = createUserProfile("Omar", "request_received");
    const newProfile = createUserProfile("Leila", "request_received");
    serveUserProfiles([earlierProfile]);
    await renderApp({ services });
    await screen.findByText("hi");

    serveUserProfiles([earlierProfile, newProfile]);
    await act(() =>
      fakeServer.publishEvent("account:changed", { accountRevision: 1 }),
    );

    await waitForNotifications([{ path: `/users/${newProfile.id}` }]);
  });
});

describe("the notification permission", () => {
  test("is requested once the user has a chat", async () => {
    services.permissions.setStatus("notifications", "undetermined");

    await renderApp({ services });

    await waitFor(async () =>
      expect(await services.permissions.get("notifications")).toBe("granted"),
    );
  });

  test("when denied, shows a banner on Chats that opens the system settings", async () => {
    services.permissions.setStatus("notifications", "denied");
    await renderApp({ services });

    await pressButton("Turn on");

    await waitFor(() =>
      expect(services.permissions.openSettings).toHaveBeenCalled(),
    );
  });
});

describe("the notification settings", () => {
  test("turn a category off", async () => {
    await renderApp({ services, url: "/settings/notifications" });

    await fireEvent.press(
      await screen.findByRole("switch", { name: "Groups" }),
    );

    expect(usePreferenceStore.getState().disabledCategories).toEqual([
      "groups",
    ]);
  });

  test("say when a closed app cannot ring", async () => {
    fakeServer.onRequest("get", "/push-status", { isAvailable: false });

    await renderApp({ services, url: "/settings/notifications" });

    expect(
      await screen.findByText(/can’t ring or notify you/),
    ).toBeOnTheScreen();
  });
});
