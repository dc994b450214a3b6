import { act, screen } from "@testing-library/react-native";

import { ApiError } from "../../api/ApiError";
import { queryClient } from "../../api/queryClient";
import { RELATIONSHIPS_QUERY_KEY } from "../../friends/queryKeys";
import { fakeServer } from "../../testing/fakeServer";
import {
  createUserProfile,
  serveUserProfiles,
} from "../../testing/friendFixtures";
import { advanceTime } from "../../testing/renderChatHooks";
import {
  createFriendConversation,
  renderConversation,
} from "../../testing/renderConversation";

jest.useFakeTimers({ advanceTimers: true });

async function renderWithProfileTimeout() {
  const conversation = createFriendConversation();
  fakeServer.onRequest(
    "get",
    "/users/{id}",
    new ApiError("offline", "Timeout"),
  );
  await renderConversation(conversation);
  return conversation;
}

test("the cached friend list shows the bar after the profile request has timed out", async () => {
  await renderWithProfileTimeout();

  await act(async () =>
    queryClient.setQueryData([...RELATIONSHIPS_QUERY_KEY, "friends"], []),
  );

  expect(
    await screen.findByRole("button", { name: "Add friend" }),
  ).toBeEnabled();
});

test("a profile request that timed out is repeated", async () => {
  const { peer } = await renderWithProfileTimeout();
  serveUserProfiles([{ ...createUserProfile("Ana"), ...peer }]);

  await advanceTime(5_000);

  expect(await screen.findByText("Add friend")).toBeOnTheScreen();
});
