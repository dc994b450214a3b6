import { act, fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { SafeAreaFrameContext } from "react-native-safe-area-context";
import { create } from "zustand";

import { endSession } from "../auth/session";
import { createTestServices } from "../testing/createTestServices";
import { enterText, pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { startTestSession } from "../testing/startTestSession";
import { Sheet } from "../ui/overlays/Sheet";
import { EmojiPicker } from "./EmojiPicker";
import { buildCategoryRows } from "./emojiRows";
import {
  addRecentEmoji,
  startEmojiPreferences,
  useEmojiStore,
} from "./emojiStore";

const onSelect = jest.fn();
const useFrameStore = create(() => ({ x: 0, y: 0, width: 390, height: 844 }));

function ResizablePicker() {
  return (
    <SafeAreaFrameContext value={useFrameStore()}>
      <EmojiPicker onSelect={onSelect} />
    </SafeAreaFrameContext>
  );
}

function renderPicker() {
  return renderScreen(
    <Sheet isOpen isFullHeight onClose={jest.fn()}>
      <ResizablePicker />
    </Sheet>,
  );
}

beforeEach(() => {
  useFrameStore.setState(useFrameStore.getInitialState());
  useEmojiStore.setState(useEmojiStore.getInitialState());
});

test("a selected emoji has the chosen skin tone", async () => {
  await renderPicker();

  await pressButton("Change skin tone");
  await pressButton("Dark skin tone");
  await enterText("Search", "thumbs up");
  await pressButton("👍🏿");

  expect(onSelect).toHaveBeenCalledWith("👍🏿");
});

test("recent emoji come before the categories", async () => {
  addRecentEmoji("🎃");

  await renderPicker();

  expect(await screen.findByText("🎃")).toBeOnTheScreen();
  expect(screen.getAllByRole("heading")[0]).toHaveTextContent("Recently used");
});

test("a window resize keeps the selected category in view", async () => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, "scrollToIndex");
  await renderPicker();
  await fireEvent(await screen.findByText("😀"), "viewableItemsChanged", {
    viewableItems: [{ item: { categoryId: "food" } }],
    changed: [],
  });

  await act(() => useFrameStore.setState({ width: 320 }));

  const expectedIndex = buildCategoryRows([], 6).findIndex(
    (row) => row.categoryId === "food",
  );
  expect(scrollToIndex).toHaveBeenCalledWith({
    index: expectedIndex,
    animated: false,
  });
});

test("a search without matches says so", async () => {
  await renderPicker();

  await enterText("Search", "qqqq");

  expect(await screen.findByText("No results")).toBeOnTheScreen();
});

test("signing out clears the recent emoji", async () => {
  const services = createTestServices();
  await startTestSession(services);
  const stopEmojiPreferences = startEmojiPreferences();
  addRecentEmoji("🎃");

  await endSession(services);
  stopEmojiPreferences();

  expect(useEmojiStore.getState().recentEmojis).toEqual([]);
});
