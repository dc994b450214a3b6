import { screen } from "@testing-library/react-native";

import { endSession } from "../auth/session";
import { createTestServices } from "../testing/createTestServices";
import { fakeServer } from "../testing/fakeServer";
import { pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { startTestSession } from "../testing/startTestSession";
import {
  addRecentSticker,
  startRecentStickers,
  useRecentStickerStore,
} from "./recentStickerStore";
import { StickerPicker } from "./StickerPicker";

const PACK = {
  id: "linnet",
  name: "Linnet",
  items: [
    { id: "01-hello", mediaKey: "hello-key" },
    { id: "02-good-night", mediaKey: "night-key" },
  ],
};

const onSelect = jest.fn();
let services;

function renderPicker() {
  return renderScreen(
    <StickerPicker onSelect={onSelect} onClose={jest.fn()} />,
    { services },
  );
}

beforeEach(async () => {
  services = createTestServices();
  await startTestSession(services);
  useRecentStickerStore.setState({ mediaKeys: [] });
  fakeServer.onRequest("get", "/sticker-packs", { items: [PACK] });
  fakeServer.onRequest("get", "/media/{key}", "content");
});

test("pressing a sticker selects its media key", async () => {
  await renderPicker();

  await pressButton("Good night");

  expect(onSelect).toHaveBeenCalledWith("night-key");
});

test("the picker opens on the recent stickers", async () => {
  addRecentSticker("night-key");

  await renderPicker();

  expect(await screen.findByRole("tab", { name: "Recent" })).toBeSelected();
  expect(screen.queryByLabelText("Hello")).toBeNull();
});

test.each([
  ["stopping the app keeps", jest.fn(), ["night-key"]],
  ["signing out clears", endSession, []],
])("%s the recent stickers", async (_name, changeSession, expectedKeys) => {
  const stopRecentStickers = startRecentStickers();
  addRecentSticker("night-key");

  await changeSession(services);
  stopRecentStickers();

  expect(useRecentStickerStore.getState().mediaKeys).toEqual(expectedKeys);
});
