import { screen } from "@testing-library/react-native";

import { ApiError } from "../../api/ApiError";
import { fakeServer } from "../../testing/fakeServer";
import { enterText, pressButton } from "../../testing/interactions";
import { renderScreen } from "../../testing/renderScreen";
import { startChannelSession } from "../testing/channelSession";
import { ChannelFormScreen } from "./ChannelFormScreen";

let stopChannelEvents;

beforeEach(async () => {
  stopChannelEvents = await startChannelSession();
});

afterEach(() => stopChannelEvents());

test("a taken slug is reported as it is typed", async () => {
  fakeServer.onRequest("get", "/channels/slug-availability", {
    isAvailable: false,
  });
  await renderScreen(<ChannelFormScreen />);

  await enterText("Link", "news");

  expect(
    await screen.findByText("Another channel already has this link."),
  ).toBeOnTheScreen();
});

test("a slug that is claimed during submission is reported beside its field", async () => {
  fakeServer.onRequest("get", "/channels/slug-availability", {
    isAvailable: true,
  });
  fakeServer.onRequest(
    "post",
    "/channels",
    new ApiError("slug_taken", "Taken"),
  );
  await renderScreen(<ChannelFormScreen />);
  await enterText("Name", "My News");

  await pressButton("Create channel");

  expect(
    await screen.findByText("Another channel already has this link."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Link")).toHaveDisplayValue("my_news");
});

test("the fields are read-only during submission", async () => {
  fakeServer.onRequest("get", "/channels/slug-availability", {
    isAvailable: true,
  });
  fakeServer.onRequest("post", "/channels", () => new Promise(() => undefined));
  await renderScreen(<ChannelFormScreen />);
  await enterText("Name", "My News");

  await pressButton("Create channel");

  await screen.findByRole("button", { name: "Create channel", busy: true });
  for (const label of ["Name", "Link", /^Description/]) {
    expect(screen.getByLabelText(label)).toHaveProp("readOnly", true);
  }
});
