import { screen, waitFor } from "@testing-library/react-native";

import { fakeServer } from "../testing/fakeServer";
import { pressButton } from "../testing/interactions";
import {
  attachFiles,
  PICKED_PHOTO,
  setUpMediaTest,
} from "./testing/mediaFixtures";

let services;

beforeEach(() => {
  services = setUpMediaTest();
});

test("a failed upload is sent after Retry", async () => {
  services.files.uploadFile = jest
    .fn(services.files.uploadFile)
    .mockResolvedValueOnce({
      status: 400,
      data: '{"error":{"code":"invalid_media"}}',
    });
  await attachFiles(services, [PICKED_PHOTO]);
  await pressButton("Send");

  await pressButton("Retry");

  await waitFor(() =>
    expect(fakeServer.getEvents("message:send")).toHaveLength(1),
  );
});

test("canceling an upload aborts it and removes its message", async () => {
  const uploadFile = jest
    .spyOn(services.files, "uploadFile")
    .mockReturnValue(new Promise(() => undefined));
  await attachFiles(services, [PICKED_PHOTO]);
  await pressButton("Send");
  await waitFor(() => expect(uploadFile).toHaveBeenCalled());

  await pressButton("Cancel sending");

  expect(uploadFile.mock.lastCall[2].signal.aborted).toBe(true);
  expect(screen.queryByLabelText("Open Photo")).toBeNull();
});
