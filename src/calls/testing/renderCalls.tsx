import type { ApiError } from "../../api/ApiError";
import { fakeServer } from "../../testing/fakeServer";
import { renderScreen } from "../../testing/renderScreen";
import type { Call } from "../call";
import { CallHistoryList } from "../history/CallHistoryList";
import { CallOverlay } from "../overlay/CallOverlay";
import { createMissedCall } from "./callFactories";
import { startTestCalls } from "./startTestCalls";

const MISSED_CALLS = ["1", "2", "3"].map((id) =>
  createMissedCall("Ana", { id }),
);

/** Renders the overlay for `calls` above `history`, by default three missed calls from Ana. */
export async function renderCalls(
  calls: Call[] = [],
  history: Call[] | ApiError = MISSED_CALLS,
) {
  fakeServer.onRequest(
    "get",
    "/calls",
    Array.isArray(history) ? { items: history, nextCursor: null } : history,
  );
  const services = await startTestCalls(calls);
  await renderScreen(
    <>
      <CallHistoryList onNewCall={jest.fn()} />
      <CallOverlay />
    </>,
    { services },
  );
  return services;
}
