import { QueryClientProvider } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { Button } from "react-native";

import { queryClient } from "../api/queryClient";
import { createTestServices } from "../testing/createTestServices";
import { pressButton } from "../testing/interactions";
import { renderRoutes } from "../testing/renderRoutes";
import { useOpenConversation } from "./useOpenConversation";

jest.mock("./data/actions", () => ({
  openPrivateConversation: async (userId) => `with-${userId}`,
}));

function Layout() {
  return (
    <QueryClientProvider client={queryClient}>
      <Stack />
    </QueryClientProvider>
  );
}

function Profile() {
  const { openConversation } = useOpenConversation();
  return <Button title="Message" onPress={() => openConversation("ana")} />;
}

function PinOwner() {
  const { openConversation } = useOpenConversation("replace");
  return <Button title="Message" onPress={() => openConversation("ana")} />;
}

function renderStack() {
  return renderRoutes({
    Layout,
    routes: {
      "./index.tsx": { default: () => null },
      "./conversations/new.tsx": { default: () => null },
      "./conversations/[id]/index.tsx": { default: () => null },
      "./find-by-pin.tsx": { default: PinOwner },
      "./users/[id].tsx": { default: Profile },
    },
    services: createTestServices(),
    url: "/",
  });
}

test.each([
  ["/conversations/with-ana", "/"],
  ["/conversations/group", "/users/ana"],
])(
  "after %s, the profile and Message, Back leads to %s",
  async (firstPath, expectedPath) => {
    const { getPathname } = await renderStack();
    await act(() => router.push(firstPath));
    await act(() => router.push("/users/ana"));

    await pressButton("Message");
    await waitFor(() => expect(getPathname()).toBe("/conversations/with-ana"));
    await act(() => router.back());

    expect(getPathname()).toBe(expectedPath);
  },
);

test("after New chat, Find by PIN and Message, Back leads to the tabs", async () => {
  const { getPathname } = await renderStack();
  await act(() => router.push("/conversations/new"));
  await act(() => router.push("/find-by-pin"));

  await pressButton("Message");
  await waitFor(() => expect(getPathname()).toBe("/conversations/with-ana"));
  await act(() => router.back());

  expect(getPathname()).toBe("/");
});
