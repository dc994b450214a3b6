import { renderHook } from "@testing-library/react-native";

import { startTestSync } from "../testing/chatFixtures";
import { FakeConversation } from "../testing/FakeConversation";
import { fakeServer } from "../testing/fakeServer";
import { advanceTime, runAndFlush } from "../testing/renderChatHooks";
import { SEARCH_PAGE_SIZE, useMessageSearch } from "./useMessageSearch";

jest.useFakeTimers();

async function searchBodies(bodies, searchText) {
  const conversation = new FakeConversation();
  bodies.forEach((body, index) =>
    conversation.addMessage({ body, createdAt: new Date(index).toISOString() }),
  );
  await runAndFlush(() => startTestSync([conversation]));
  const { result } = await renderHook(() => useMessageSearch(searchText));
  await advanceTime(1_000);
  return { conversation, result };
}

test.each([
  ["汇款", "我今天已经汇款了"],
  ["เงิน", "โอนเงินแล้ว"],
  ["duc", "Đức"],
  ["علي", "علی"],
  ["ﾗｰﾒﾝ", "今夜ラーメンを食べよう"],
  ["NINE station", "At the station at nine"],
  ["100%", "It's 100% done"],
])("a search for %s finds only %s", async (searchText, body) => {
  const { result } = await searchBodies([body, "station 1000"], searchText);

  expect(result.current.messages).toMatchObject([{ body }]);
});

test("results are newest first, a page at a time", async () => {
  const { result } = await searchBodies(Array(60).fill("hi"), "hi");
  expect(result.current.messages).toHaveLength(SEARCH_PAGE_SIZE);

  await runAndFlush(result.current.loadNextPage);
  await advanceTime(1_000);

  expect(result.current.messages).toHaveLength(60);
  expect(result.current.messages[0].sequence).toBe(60);
});

test("a result disappears when its message is deleted", async () => {
  const { conversation, result } = await searchBodies(["door 4411"], "door");

  await runAndFlush(() =>
    fakeServer.publishEvent(
      "message:updated",
      conversation.deleteMessage(1, "all"),
    ),
  );
  await advanceTime(1_000);

  expect(result.current.messages).toEqual([]);
});
