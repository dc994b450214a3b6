import { screen } from "@testing-library/react-native";

import { endSession } from "../auth/session";
import { createTestServices } from "../testing/createTestServices";
import { enterText, pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { startTestSession } from "../testing/startTestSession";
import { Sheet } from "../ui/overlays/Sheet";
import { EmojiPicker } from "./EmojiPicker";
import {
  addRecentEmoji,
  startEmojiPreferences,
  useEmojiStore,
} from "./emojiStore";

const onSelect = jest.fn();

function renderPicker() {
  return renderScreen(
    <Sheet isOpen isFullHeight onClose={jest.fn()}>
      <EmojiPicker onSelect={onSelect} />
    </Sheet>,
  );
}

beforeEach(() => {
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
