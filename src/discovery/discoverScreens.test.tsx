import { screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import { startContacts } from "../contacts/contactStore";
import { createTestServices } from "../testing/createTestServices";
import { fakeServer } from "../testing/fakeServer";
import {
  createUserProfile,
  serveUserProfiles,
} from "../testing/friendFixtures";
import { enterText, pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { startTestSession } from "../testing/startTestSession";
import { DiscoverScreen } from "./DiscoverScreen";
import { DiscoverSearchScreen } from "./search/DiscoverSearchScreen";

describe("Recommended", () => {
  const friendOfFriend = {
    user: createUserProfile("Minh"),
    mutualFriendCount: 4,
    isContact: false,
  };
  const contact = {
    user: createUserProfile("Sofia"),
    mutualFriendCount: 0,
    isContact: true,
  };
  let stopContacts;

  async function renderDiscover(
    contactsPermission = "denied",
    recommendations = [friendOfFriend],
  ) {
    const services = createTestServices();
    services.permissions.setStatus("contacts", contactsPermission);
    services.addressBook.listEntries.mockResolvedValue([
      { name: "Sofia", phoneNumbers: ["+12025550113"] },
    ]);
    serveUserProfiles([{ ...friendOfFriend.user }]);
    fakeServer.onRequest("post", "/contacts/matches", {
      items: [{ index: 0, user: contact.user }],
    });
    fakeServer.onRequest("post", "/recommendations", ({ body }) => ({
      items: body.contactUserIds.includes(contact.user.id)
        ? [...recommendations, contact]
        : recommendations,
    }));
    await startTestSession(services);
    stopContacts = startContacts(services);
    return renderScreen(<DiscoverScreen />, { services });
  }

  afterEach(async () => {
    await screen.unmount();
    stopContacts();
  });

  test("each recommendation states its reason", async () => {
    await renderDiscover("granted");

    expect(await screen.findByText("In your contacts")).toBeOnTheScreen();
    expect(screen.getByText("4 mutual friends")).toBeOnTheScreen();
  });

  test("contacts are skipped without a prompt when not yet permitted", async () => {
    const { services } = await renderDiscover("undetermined");

    await screen.findByText("Minh");

    expect(await services.permissions.get("contacts")).toBe("undetermined");
    expect(services.addressBook.listEntries).not.toHaveBeenCalled();
  });

  test("an empty list leads to Contacts before the permission is requested", async () => {
    const { getPathname } = await renderDiscover("undetermined", []);

    await pressButton("Find friends in my contacts");

    await waitFor(() => expect(getPathname()).toBe("/calls"));
  });

  test("an empty list does not mention contacts after a denial", async () => {
    await renderDiscover("denied", []);

    await screen.findByText(/^As you add friends/);

    expect(screen.queryByText(/contacts/)).not.toBeOnTheScreen();
  });

  test("the offline screen has one Retry", async () => {
    fakeServer.setReachable(false);

    await renderDiscover();

    await screen.findByText("No connection");
    expect(screen.getAllByRole("button", { name: "Retry" })).toHaveLength(1);
  });

  test("a server error in every section has one Retry", async () => {
    const error = new ApiError("server_busy", "Lock timeout");
    fakeServer.onRequest("post", "/recommendations", error);
    fakeServer.onRequest("get", "/posts/trending", error);
    const services = createTestServices();
    await startTestSession(services);
    stopContacts = startContacts(services);

    await renderScreen(<DiscoverScreen />, { services });

    await waitFor(() => expect(screen.queryByText("Recommended")).toBeNull());
    expect(screen.getAllByRole("button", { name: "Retry" })).toHaveLength(1);
  });

  test("Add friend confirms the request", async () => {
    await renderDiscover();

    await pressButton("Add friend: Minh");

    expect(await screen.findByText("Request sent to Minh")).toBeOnTheScreen();
  });

  test("dismissing removes the card", async () => {
    fakeServer.onRequest("delete", "/recommendations/{id}");
    await renderDiscover();

    await pressButton("Dismiss Minh");

    await waitFor(() =>
      expect(screen.queryByText("Minh")).not.toBeOnTheScreen(),
    );
    expect(
      fakeServer.getRequests(
        "delete",
        `/recommendations/${friendOfFriend.user.id}`,
      ),
    ).toHaveLength(1);
  });

  test("a failed dismissal restores the card", async () => {
    fakeServer.onRequest(
      "delete",
      "/recommendations/{id}",
      new ApiError("server_busy", ""),
    );
    await renderDiscover();

    await pressButton("Dismiss Minh");

    expect(await screen.findByText(/^Linnet is busy/)).toBeOnTheScreen();
    expect(await screen.findByText("Minh")).toBeOnTheScreen();
  });
});

test.each([
  ["@Ana", "Ana"],
  ["anaa", "No results"],
  ["two words", "No results"],
])("searching for %s shows %s", async (searchText, expectedText) => {
  fakeServer.onRequest("get", "/channels/search", { items: [] });
  fakeServer.onRequest("get", "/users/by-handle/ana", createUserProfile("Ana"));
  await renderScreen(<DiscoverSearchScreen />);

  await enterText("Channel or @handle", searchText);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
