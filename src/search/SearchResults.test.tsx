import { screen } from "@testing-library/react-native";

import * as messageTable from "../messages/data/messageTable";
import { startTestSync } from "../testing/chatFixtures";
import { createFriendConversation } from "../testing/renderConversation";
import { renderScreen } from "../testing/renderScreen";
import { SearchResults } from "./SearchResults";

test("matching chats stay listed when the message search fails", async () => {
  await startTestSync([createFriendConversation()]);
  jest.spyOn(console, "error").mockImplementation();
  jest
    .spyOn(messageTable, "searchMessages")
    .mockRejectedValue(new Error("disk I/O error"));

  await renderScreen(<SearchResults searchText="Ana" />);

  expect(await screen.findByText("Retry")).toBeOnTheScreen();
  expect(screen.getByText("Ana")).toBeOnTheScreen();
});
