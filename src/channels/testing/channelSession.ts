import { act } from "@testing-library/react-native";

import { createTestServices } from "../../testing/createTestServices";
import { fakeServer } from "../../testing/fakeServer";
import { startTestSession } from "../../testing/startTestSession";
import { startChannelEvents } from "../data/startChannelEvents";

/** Signs the test user in and applies channel events until the returned function is called. */
export async function startChannelSession(): Promise<() => void> {
  await startTestSession(createTestServices());
  fakeServer.onEvent("channel:subscribe", {});
  fakeServer.connectClient();
  return startChannelEvents();
}

export function publishEvent(name, payload) {
  return act(() => fakeServer.publishEvent(name, payload));
}
