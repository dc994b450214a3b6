import { fireEvent, screen } from "@testing-library/react-native";

import { createTestServices } from "../../testing/createTestServices";
import { pressButton } from "../../testing/interactions";
import { renderScreen } from "../../testing/renderScreen";
import { resetDownloadSettings } from "../downloads/downloadSettingsStore";
import { AutoDownloadScreen } from "./AutoDownloadScreen";

const PICKED_PHOTO = {
  kind: "image",
  uri: "file:///photo",
  fileName: "image.jpeg",
  mimeType: "image/jpeg",
};

let services;

beforeEach(() => {
  services = createTestServices();
  resetDownloadSettings();
});

test("each network has its own policy", async () => {
  await renderScreen(<AutoDownloadScreen />, { services });

  await fireEvent.press(screen.getByRole("switch", { name: "Videos" }));

  expect(screen.getByRole("switch", { name: "Videos" })).not.toBeChecked();
  await fireEvent.press(screen.getByRole("tab", { name: "Cellular" }));
  expect(screen.getByRole("switch", { name: "Videos" })).toBeChecked();
});

test("Clear cache frees the storage and keeps unsent attachments", async () => {
  await services.files.cache.copyFile(PICKED_PHOTO, "downloaded");
  await services.files.outbox.copyFile(PICKED_PHOTO, "unsent");
  await renderScreen(<AutoDownloadScreen />, { services });
  await screen.findByText("2 KB");

  await pressButton("Clear cache");
  await pressButton("Clear");

  expect(await screen.findByText("0 KB")).toBeOnTheScreen();
  expect(await services.files.outbox.findFile("unsent")).not.toBeNull();
});
