import { screen } from "@testing-library/react-native";

import { createTestServices } from "../../testing/createTestServices";
import { fakeServer } from "../../testing/fakeServer";
import { renderScreen } from "../../testing/renderScreen";
import { startTestSession } from "../../testing/startTestSession";
import { TrendingFeed } from "./TrendingFeed";

test("the channel section is shown while it loads", async () => {
  await startTestSession(createTestServices());
  for (const path of ["/channels/trending", "/posts/trending"]) {
    fakeServer.onRequest("get", path, () => new Promise(() => undefined));
  }

  await renderScreen(<TrendingFeed header={null} />);

  expect(screen.getByText("Trending channels")).toBeOnTheScreen();
});
