import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { expect, test as baseTest } from "@playwright/test";

import {
  createConversation,
  createFriendship,
  createUser,
  disconnectSockets,
  emitEvent,
  requestApi,
} from "../harness/api.ts";
import { Customer } from "./Customer.ts";
import { Device } from "./Device.ts";
import { expectConvergence } from "./expectConvergence.ts";
import { startFaultStack } from "./startFaultStack.mts";

const MESSAGE_COUNT = Number(process.env.MESSAGE_COUNT ?? 10_000);
const KILLED_PROCESS_NAMES = [
  "callController",
  "firstWeb",
  "redis",
  "postgres",
  "worker",
  "secondWeb",
  "postgres",
  "redis",
];
const OUTAGE_DURATION_MS = 3_000;
// The fake carrier answers this number, and hangs up after 15 s.
const CALLED_PHONE = "+61491570110";

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  async resources({}, provideFixture) {
    const resources = new AsyncDisposableStack();
    await provideFixture(resources);
    disconnectSockets();
    await resources.disposeAsync();
  },
});

/** Three users share a group. The first has two devices, and a private conversation with each other user. */
async function startDevices(resources, serverUrls, [owner, ...peers]) {
  const privateIds = [];
  for (const peer of peers) {
    await createFriendship(owner, peer);
    privateIds.push((await createConversation(owner, peer)).id);
  }
  const group = await requestApi("post", "/conversations", {
    session: owner,
    body: {
      type: "group",
      title: "Group",
      memberIds: peers.map(({ user }) => user.id),
    },
  });
  const devices = [
    new Device("phone", owner, [group.id, ...privateIds], serverUrls[0]),
    new Device("tablet", owner, [group.id, ...privateIds], serverUrls[1]),
    ...peers.map(
      (peer, index) =>
        new Device(
          `peer${index}`,
          peer,
          [group.id, privateIds[index]],
          serverUrls[index],
        ),
    ),
  ].map((device) => resources.use(device));
  for (const device of devices) {
    await expect.poll(() => device.runCommand("getLoadState")).toBe("ready");
  }
  return devices;
}

async function countUnsentMessages(devices): Promise<number> {
  const statuses = (
    await Promise.all(
      devices.map((device) => device.runCommand("getOutboxStatuses")),
    )
  ).flat();
  expect(statuses.filter((status) => status !== "sending")).toEqual([]);
  return statuses.length;
}

async function sendThroughOutage(stack, devices, processName): Promise<void> {
  const messageCount = MESSAGE_COUNT / KILLED_PROCESS_NAMES.length;
  await Promise.all(
    devices.map((device) =>
      device.sendMessages(Math.ceil(messageCount / devices.length)),
    ),
  );
  await expect
    .poll(() => countUnsentMessages(devices), { intervals: [50] })
    .toBeLessThan(messageCount * 0.75);

  await stack.processes[processName].kill();
  await Promise.all(
    devices.map((device) =>
      device.runCommand("markConversationRead", device.conversationIds[0]),
    ),
  );
  await setTimeout(OUTAGE_DURATION_MS);
  stack.processes[processName].start();

  await stack.waitUntilHealthy();
  await expect.poll(() => countUnsentMessages(devices)).toBe(0);
}

test("messages and balances survive the failure of every process", async ({
  resources,
}) => {
  const stack = await startFaultStack(resources);
  await stack.waitUntilHealthy();
  process.env.E2E_SERVER_URL = stack.serverUrls[0];
  const sessions = [
    await createUser("Ana"),
    await createUser("Kenji"),
    await createUser("Leila"),
  ];
  const devices = await startDevices(resources, stack.serverUrls, sessions);
  const customers = sessions.map((session) => new Customer(session));
  await customers[0].buyCredit();
  await emitEvent(sessions[0], "call:invite", {
    callId: randomUUID(),
    kind: "pstn",
    phone: CALLED_PHONE,
  });

  const spendingController = resources.adopt(
    new AbortController(),
    (controller) => controller.abort(),
  );
  const spending = Promise.all(
    customers.map((customer) =>
      customer.spendUntilAborted(spendingController.signal),
    ),
  );
  for (const processName of KILLED_PROCESS_NAMES) {
    await test.step(`kill ${processName}`, () =>
      sendThroughOutage(stack, devices, processName));
  }
  spendingController.abort();
  await spending;

  for (const device of devices) {
    for (const conversationId of device.conversationIds) {
      await expectConvergence(device, conversationId);
    }
  }
  await expect
    .poll(() => customers[0].listItems("/calls"))
    .toMatchObject([{ endedAt: expect.any(String) }]);
  for (const customer of customers) {
    await expect(() => customer.expectCorrectBalance()).toPass();
    console.log(
      `purchaseCount=${customer.purchaseCount} smsCount=${customer.smsIds.length}`,
    );
  }
  // Signing up needs the worker, so this proves that it has reconnected.
  await createUser("Omar");
});
