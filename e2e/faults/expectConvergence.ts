import { expect } from "@playwright/test";

import { fetchAllPages } from "../../src/api/fetchAllPages";
import { requestApi } from "../harness/api";
import type { Device } from "./Device";

async function fetchHistory({ session }: Device, conversationId: string) {
  const messages = await fetchAllPages(
    (beforeSequence = String(Number.MAX_SAFE_INTEGER)) =>
      requestApi(
        "get",
        `/conversations/${conversationId}/messages?limit=200&beforeSequence=${beforeSequence}`,
        { session },
      ),
  );
  return messages
    .reverse()
    .map(({ id, sequence, body }) => ({ id, sequence, body }));
}

/** The server has each of the device's messages once and in order, and the device equals the server. */
export async function expectConvergence(
  device: Device,
  conversationId: string,
): Promise<void> {
  const history = await fetchHistory(device, conversationId);
  const storedBodies = history
    .map(({ body }) => body)
    .filter((body) => body?.startsWith(`${device.name} `));
  const sentBodies = device.sentMessages
    .filter((message) => message.conversationId === conversationId)
    .map(({ body }) => body);
  expect(storedBodies).toEqual(sentBodies);
  expect(history.at(-1).sequence).toBe(history.length);

  // Nothing prompts the device: it has to recover by its own synchronization.
  await expect(async () => {
    const { state, messages } = await device.runCommand(
      "readConversation",
      conversationId,
    );
    expect(
      await requestApi("get", `/conversations/${conversationId}`, {
        session: device.session,
      }),
    ).toMatchObject(state);
    expect(messages).toEqual(history);
  }).toPass({ intervals: [3_000] });
}
