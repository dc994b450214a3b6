import { screen } from "@testing-library/react-native";

import { pressButton } from "../testing/interactions";
import {
  DOCUMENT,
  getDownloadRequests,
  PICKED_DOCUMENT,
  renderMediaConversation,
  setUpMediaTest,
} from "./testing/mediaFixtures";

let services;

beforeEach(() => {
  services = setUpMediaTest();
});

test("a cached file opens with its own name and without a request", async () => {
  await services.files.cache.copyFile(PICKED_DOCUMENT, DOCUMENT.mediaKey);
  await renderMediaConversation(services, { media: DOCUMENT });

  await pressButton("Open 見積書.pdf");

  expect(services.files.openFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: "見積書.pdf" }),
  );
  expect(getDownloadRequests()).toEqual([]);
});

test("a failed download can be repeated", async () => {
  jest
    .spyOn(services.files, "downloadFile")
    .mockResolvedValueOnce({ status: 500, data: "" });
  await renderMediaConversation(services, { media: DOCUMENT });

  await pressButton("Download 見積書.pdf again, 2 KB");

  expect(await screen.findByLabelText("Open 見積書.pdf")).toBeOnTheScreen();
});
