import { waitFor } from "@testing-library/react-native";

import { pressButton } from "../testing/interactions";
import {
  attachFiles,
  PICKED_VIDEO,
  setUpMediaTest,
} from "./testing/mediaFixtures";

let services;

beforeEach(() => {
  services = setUpMediaTest();
});

test("an unsent video gets a thumbnail from its outbox file", async () => {
  jest
    .spyOn(services.files, "uploadFile")
    .mockReturnValue(new Promise(() => undefined));
  await attachFiles(services, [PICKED_VIDEO]);

  await pressButton("Send");

  await waitFor(() =>
    expect(services.files.createVideoThumbnail).toHaveBeenCalledWith(
      expect.stringContaining("/outbox/"),
    ),
  );
});

test("removing a staged video deletes its thumbnail", async () => {
  await attachFiles(services, [PICKED_VIDEO]);

  await pressButton("Remove Video");

  await waitFor(() =>
    expect(services.files.deleteTemporaryFile).toHaveBeenCalledWith(
      "file:///video.jpg",
    ),
  );
});
