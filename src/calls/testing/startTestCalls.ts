import { setImmediate } from "node:timers/promises";

import { createTestServices } from "../../testing/createTestServices";
import { fakeServer } from "../../testing/fakeServer";
import type { Call } from "../call";
import { useCallStore } from "../callStore";
import { startCalls } from "../startCalls";
import { DEVICE_SESSION_ID } from "./callFactories";

let stopCalls: (() => void) | undefined;

/** Works under fake timers too. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

export function setServerCalls(calls: Call[]): void {
  fakeServer.onRequest("get", "/calls/current", {
    items: calls,
    deviceSessionId: DEVICE_SESSION_ID,
  });
}

export function publishCall(call: Call): Promise<void> {
  fakeServer.publishEvent("call:state", call);
  return flushPromises();
}

function acknowledgeMediaState({ callId, ...mediaState }): Call {
  const call = useCallStore.getState().calls.find(({ id }) => id === callId);
  return { ...call, ownParticipant: { ...call.ownParticipant, ...mediaState } };
}

export function stopTestCalls(): void {
  stopCalls?.();
  stopCalls = undefined;
}

/** Runs the call tasks, connected to a server that has `calls`. */
export async function startTestCalls(
  calls: Call[] = [],
  services = createTestServices(),
) {
  setServerCalls(calls);
  fakeServer.onEvent("call:media", acknowledgeMediaState);
  stopCalls = startCalls(services);
  fakeServer.connectClient();
  await flushPromises();
  return services;
}

afterEach(stopTestCalls);
