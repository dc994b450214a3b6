import { act, fireEvent, screen } from "@testing-library/react-native";

import { ApiError } from "../../api/ApiError";
import { FakeConversation } from "../../testing/FakeConversation";
import { fakeServer } from "../../testing/fakeServer";
import { renderConversation } from "../../testing/renderConversation";

test("history keeps loading while the list stays at its start", async () => {
  const conversation = new FakeConversation();
  conversation.addMessages(8);
  conversation.addReceipt(conversation.userId, { read: 8 });
  conversation.maxPageSize = 1;

  await renderConversation(conversation);

  expect(await screen.findByText("Message 1")).toBeOnTheScreen();
});

test("history that failed to load is fetched on reconnection", async () => {
  const conversation = new FakeConversation();
  conversation.addMessages(3);
  conversation.addReceipt(conversation.userId, { read: 3 });
  const historySpy = jest
    .spyOn(conversation, "getHistoryPage")
    .mockReturnValue(new ApiError("server_busy", "Timeout"));
  await renderConversation(conversation);
  await screen.findByText("Load earlier messages");
  // Otherwise the synchronization on reconnection fetches the page.
  fakeServer.onRequest("get", "/sync", () => new Promise(() => undefined));
  await act(async () => fakeServer.setReachable(false));
  historySpy.mockRestore();

  await act(async () => fakeServer.setReachable(true));

  expect(screen.queryByText("Load earlier messages")).toBeNull();
  expect(await screen.findByText("Message 1")).toBeOnTheScreen();
});

test("the quote of a message that the user has deleted says that it is unavailable", async () => {
  const conversation = new FakeConversation();
  const { id: replyTo } = conversation.addMessage({ body: "Door 4411" });
  conversation.addMessage({ replyTo });
  conversation.deleteMessage(1, "me");
  await renderConversation(conversation);

  await fireEvent.press(screen.getByText("Door 4411"));

  expect(await screen.findByText("Message unavailable")).toBeOnTheScreen();
});
