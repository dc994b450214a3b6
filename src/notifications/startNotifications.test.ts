import { applyCall, useCallStore } from "../calls/callStore";
import { createIncomingCall } from "../calls/testing/callFactories";
import { startTestSync } from "../testing/chatFixtures";
import { createTestServices } from "../testing/createTestServices";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import { runAndFlush } from "../testing/renderChatHooks";
import { setCategoryEnabled, usePreferenceStore } from "./preferenceStore";
import { setCurrentPath } from "./presentNotification";
import { startNotifications } from "./startNotifications";

jest.useFakeTimers();

let services;
let chat;
let group;
let stopNotifications;

beforeEach(async () => {
  services = createTestServices();
  chat = new FakeConversation({ displayName: "Ana" });
  group = new FakeConversation(
    { displayName: "Kenji" },
    { title: "Sunday lunch" },
  );
  group.updateSettings({ muted: true });
  await startTestSync([chat, group], services);
  stopNotifications = startNotifications(services);
});

afterEach(() => {
  stopNotifications();
  setCurrentPath(null);
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
  useCallStore.setState(useCallStore.getInitialState());
});

function getBodies() {
  return services.pushGateway.getNotifications().map(({ body }) => body);
}

function receiveMessage(conversation, body) {
  return runAndFlush(() => conversation.publishMessage({ body }));
}

test("a conversation has one notification, of its latest message, and counts once on the icon", async () => {
  await receiveMessage(chat, "first");
  await receiveMessage(chat, "second");

  expect(services.pushGateway.getNotifications()).toEqual([
    {
      path: `/conversations/${chat.id}`,
      category: "messages",
      title: "Ana",
      body: "second",
    },
  ]);
  expect(services.pushGateway.setBadgeCount).toHaveBeenLastCalledWith(1);
});

test("reading on another device clears the notification and the icon", async () => {
  await receiveMessage(chat, "hi");

  await runAndFlush(() => chat.publishReceipt(chat.userId, { read: 1 }));

  expect(getBodies()).toEqual([]);
  expect(services.pushGateway.setBadgeCount).toHaveBeenLastCalledWith(0);
});

test("a notification disappears when its message is deleted", async () => {
  await receiveMessage(chat, "first");
  await receiveMessage(chat, "door 4411");

  await runAndFlush(() =>
    fakeServer.publishEvent("message:updated", chat.deleteMessage(2, "all")),
  );

  expect(getBodies()).toEqual([]);
});

test("the user's own message does not notify", async () => {
  await runAndFlush(() => chat.publishMessage({ senderId: chat.userId }));

  expect(getBodies()).toEqual([]);
});

test.each([
  ["hello", []],
  ["hi @Sam_Okafor", ["Kenji mentioned you: hi @Sam_Okafor"]],
])("%j in a muted group shows %j", async (body, expectedBodies) => {
  await receiveMessage(group, body);

  expect(getBodies()).toEqual(expectedBodies);
});

test.each([
  [true, []],
  [false, ["hi"]],
])(
  "the open conversation with isForeground=%s shows %j",
  async (isForeground, expectedBodies) => {
    setCurrentPath(`/conversations/${chat.id}`);
    services.appLifecycle.setForeground(isForeground);

    await receiveMessage(chat, "hi");

    expect(getBodies()).toEqual(expectedBodies);
  },
);

test("nothing is shown while the permission is denied", async () => {
  services.permissions.setStatus("notifications", "denied");

  await receiveMessage(chat, "hi");

  expect(getBodies()).toEqual([]);
});

test("without previews, a notification omits the text", async () => {
  usePreferenceStore.setState({ showsPreviews: false });

  await receiveMessage(chat, "door 4411");

  expect(getBodies()).toEqual(["New message"]);
});

test("a disabled category is silent, and is registered with the token", async () => {
  setCategoryEnabled("messages", false);

  await receiveMessage(chat, "hi");

  expect(getBodies()).toEqual([]);
  expect(services.pushGateway.register).toHaveBeenLastCalledWith(
    { platform: "ios", token: "push-token" },
    { disabledCategories: ["messages"], showsPreviews: true },
  );
});

test("a push that arrives in the foreground is shown", async () => {
  await runAndFlush(() =>
    services.pushGateway.receivePush({
      path: "/c/news",
      category: "channels",
      title: "News",
      body: "New post",
    }),
  );

  expect(getBodies()).toEqual(["New post"]);
});

test("a call that rings in the background notifies until the app is opened", async () => {
  services.appLifecycle.setForeground(false);
  await runAndFlush(() => applyCall(createIncomingCall("Ana")));
  expect(getBodies()).toEqual(["Incoming voice call"]);

  await runAndFlush(() => services.appLifecycle.setForeground(true));

  expect(getBodies()).toEqual([]);
});
