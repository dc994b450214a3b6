import { screen } from "@testing-library/react-native";

import { ApiError } from "../api/ApiError";
import type { FetchPage } from "../api/fetchAllPages";
import { usePagedQuery } from "../api/usePagedQuery";
import { pressButton } from "../testing/interactions";
import { renderScreen } from "../testing/renderScreen";
import { Text } from "../ui/Text";
import { PagedList } from "./PagedList";

const SERVER_ERROR = new ApiError("server_busy", "Lock timeout");

function NameList({ fetchPage }: { fetchPage: FetchPage<string> }) {
  const query = usePagedQuery(["names"], fetchPage);
  return (
    <PagedList
      query={query}
      items={query.data}
      renderItem={({ item }) => <Text>{item}</Text>}
      skeleton={<Text>Skeleton</Text>}
      emptyState={<Text>No names</Text>}
    />
  );
}

test("a list without items shows its empty state", async () => {
  await renderScreen(<NameList fetchPage={async () => ({ items: [] })} />);

  expect(await screen.findByText("No names")).toBeOnTheScreen();
});

test("Retry loads a first page that failed", async () => {
  const fetchPage = jest
    .fn()
    .mockRejectedValueOnce(SERVER_ERROR)
    .mockResolvedValue({ items: ["Ana"] });
  await renderScreen(<NameList fetchPage={fetchPage} />);

  await pressButton("Retry");

  expect(await screen.findByText("Ana")).toBeOnTheScreen();
});

test("Retry appends a next page that failed", async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: ["Ana"], nextCursor: "page-2" })
    .mockRejectedValueOnce(SERVER_ERROR)
    .mockResolvedValue({ items: ["Kenji"] });
  await renderScreen(<NameList fetchPage={fetchPage} />);

  await pressButton("Retry");

  expect(await screen.findByText("Kenji")).toBeOnTheScreen();
  expect(screen.getByText("Ana")).toBeOnTheScreen();
});
