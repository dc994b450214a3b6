import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { fakeServer } from "../testing/fakeServer";
import {
  createUserProfile,
  serveUserProfiles,
} from "../testing/friendFixtures";
import { pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { FriendList } from "./FriendList";

function renderList(profiles, searchText = "") {
  serveUserProfiles(profiles);
  return renderScreen(<FriendList searchText={searchText} />);
}

test("accepting a request makes the sender a friend", async () => {
  await renderList([createUserProfile("Ana", "request_received")]);

  await pressButton("Accept request from Ana");

  expect(
    await screen.findByRole("button", { name: "Message Ana" }),
  ).toBeOnTheScreen();
});

test.each([
  ["request_received", "Decline request from Ana"],
  ["request_sent", "Cancel request to Ana"],
])("a %s row is removed by %s", async (relationship, buttonName) => {
  await renderList([createUserProfile("Ana", relationship)]);

  await pressButton(buttonName);

  expect(await screen.findByText("No friends yet")).toBeOnTheScreen();
});

test("accepting while offline reports it and keeps the request", async () => {
  await renderList([createUserProfile("Ana", "request_received")]);
  await screen.findByText("Ana");
  fakeServer.setReachable(false);

  await pressButton("Accept request from Ana");

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText("Friend requests")).toBeOnTheScreen();
});

test("friends from every page are listed by name", async () => {
  serveUserProfiles([]);
  const pagesByCursor = {
    first: { items: [createUserProfile("Zoe")], nextCursor: "last" },
    last: { items: [createUserProfile("Émile")], nextCursor: null },
  };
  fakeServer.onRequest(
    "get",
    "/friends",
    ({ query }) => pagesByCursor[query.cursor ?? "first"],
  );

  await renderScreen(<FriendList searchText="" />);

  const [firstName, lastName] = await screen.findAllByText(/^(Zoe|Émile)$/);
  expect(firstName).toHaveTextContent("Émile");
  expect(lastName).toHaveTextContent("Zoe");
});

test("search hides other users and their sections", async () => {
  await renderList(
    [
      createUserProfile("Đức", "friend"),
      createUserProfile("Ana", "request_sent"),
    ],
    "duc",
  );

  expect(await screen.findByText("Đức")).toBeOnTheScreen();
  expect(screen.queryByText("Sent requests")).not.toBeOnTheScreen();
});

test("a search without matches says so", async () => {
  await renderList([createUserProfile("Ana", "friend")], "kenji");

  expect(await screen.findByText("No results")).toBeOnTheScreen();
});

test("a row opens the user's profile", async () => {
  const friend = createUserProfile("Ana", "friend");
  const { getPathname } = await renderList([friend]);

  await fireEvent.press(await screen.findByText("Ana"));

  await waitFor(() => expect(getPathname()).toBe(`/users/${friend.id}`));
});

test("the empty state leads to Find by PIN", async () => {
  const { getPathname } = await renderList([]);

  await pressButton("Add a friend by PIN");

  await waitFor(() => expect(getPathname()).toBe("/find-by-pin"));
});

test("Retry loads the list after a failure", async () => {
  fakeServer.setReachable(false);
  await renderList([createUserProfile("Ana", "friend")]);
  await screen.findByText("No connection");
  fakeServer.setReachable(true);

  await pressButton("Retry");

  expect(await screen.findByText("Ana")).toBeOnTheScreen();
});
