import { screen } from "@testing-library/react-native";

import { pressButton } from "../../testing/interactions";
import {
  attachFiles,
  PICKED_DOCUMENT,
  PICKED_PHOTO,
  renderMediaConversation,
  setUpMediaTest,
} from "../testing/mediaFixtures";

let services;

beforeEach(() => {
  services = setUpMediaTest();
});

test("a removed attachment leaves the composer", async () => {
  await attachFiles(services, [PICKED_DOCUMENT]);

  await pressButton("Remove 見積書.pdf");

  expect(screen.queryByText("見積書.pdf")).toBeNull();
});

test("stages ten files and names the limit", async () => {
  await attachFiles(
    services,
    Array.from({ length: 11 }, (_value, index) => ({
      ...PICKED_PHOTO,
      uri: `file:///${index}`,
    })),
  );

  expect(
    await screen.findByText("You can attach up to 10 at a time."),
  ).toBeOnTheScreen();
  expect(screen.getAllByLabelText("Remove Photo")).toHaveLength(10);
});

test("refuses an oversized file and keeps the others", async () => {
  services.files.getFileSizeBytes.mockResolvedValueOnce(101 * 1024 ** 2);

  await attachFiles(services, [PICKED_DOCUMENT, PICKED_PHOTO]);

  expect(
    await screen.findByText("Files can be up to 100 MB."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Remove/)).toHaveAccessibleName("Remove Photo");
});

test("a denied camera offers the settings", async () => {
  services.permissions.setStatus("camera", "denied");
  await renderMediaConversation(services);
  await pressButton("Attach");

  await pressButton("Take a photo");
  await pressButton("Open settings");

  expect(services.permissions.openSettings).toHaveBeenCalled();
  expect(services.mediaPicker.captureWithCamera).not.toHaveBeenCalled();
});
