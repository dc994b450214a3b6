import { screen, waitFor } from "@testing-library/react-native";

import {
  attachFiles,
  PICKED_DOCUMENT,
  PICKED_PHOTO,
  setUpMediaTest,
} from "../../media/testing/mediaFixtures";
import { fakeServer } from "../../testing/fakeServer";
import { enterText, pressButton } from "../../testing/interactions";

let services;

beforeEach(() => {
  services = setUpMediaTest();
});

test("sends attachments in order, with the caption on the last", async () => {
  await attachFiles(services, [PICKED_PHOTO, PICKED_DOCUMENT]);
  await enterText("Add a caption", "Here you go");

  await pressButton("Send");

  await waitFor(() =>
    expect(fakeServer.getEvents("message:send")).toMatchObject([
      { kind: "image", mediaKey: "image-key", body: null },
      { kind: "file", mediaKey: "file-key", body: "Here you go" },
    ]),
  );
});

test("a full disk keeps the attachment and its caption", async () => {
  jest
    .spyOn(services.files.outbox, "moveFile")
    .mockRejectedValue(new Error("disk full"));
  await attachFiles(services, [PICKED_PHOTO]);
  await enterText("Add a caption", "Look");

  await pressButton("Send");

  expect(await screen.findByLabelText("Add a caption")).toHaveDisplayValue(
    "Look",
  );
});
