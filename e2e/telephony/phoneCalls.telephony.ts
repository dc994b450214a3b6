import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import {
  connectCall,
  expectInaudible,
  expectMutuallyAudible,
  pressButton,
} from "../calls/fixtures";
import {
  createUser,
  emitEvent,
  requestApi,
  type Session,
} from "../harness/api";
import { addCredit, backdateCall } from "../calls/phoneCallSetup";
import { test } from "./fixtures";
import { PHONE, type SipPhone } from "./SipPhone";

const RATE_CENTS = 6;

async function createPayer(creditCents = 100): Promise<Session> {
  const session = await createUser("Payer");
  addCredit(session, creditCents);
  return session;
}

async function dialPhone(
  session: Session,
  callId = randomUUID(),
): Promise<string> {
  await emitEvent(session, "call:invite", {
    callId,
    kind: "pstn",
    phone: PHONE,
  });
  return callId;
}

function expectLegState(session: Session, callId: string, expected: string) {
  const getLeg = async () =>
    (await requestApi("get", `/calls/${callId}`, { session })).peers.at(-1);
  return expect.poll(getLeg).toMatchObject({ state: expected });
}

async function connectPhone(
  session: Session,
  sipPhone: SipPhone,
  existingCallId?: string,
) {
  const callId = await dialPhone(session, existingCallId);
  await sipPhone.waitForEvent("CALL_INCOMING");
  sipPhone.sendCommand("accept");
  await expectLegState(session, callId, "joined");
  await sipPhone.waitForEvent("CALL_RTPESTAB");
  return callId;
}

async function listChargesCents(session: Session): Promise<number[]> {
  const { items } = await requestApi("get", "/credit/entries", { session });
  return items
    .filter(({ reason }) => reason === "call")
    .map(({ amountCents }) => -amountCents);
}

test("a phone call carries audio and tones, and outlives its controller", async ({
  sipPhone,
  controllers,
  openCallDevice,
}) => {
  const ana = await openCallDevice("Ana", 440);
  addCredit(ana.session, 100);
  await connectPhone(ana.session, sipPhone);
  expect((await sipPhone.waitForEvent("CALL_INCOMING")).peeruri).toContain(
    ana.session.user.phone,
  );
  await expectMutuallyAudible(ana, sipPhone);

  await pressButton(ana, "Hold");
  await expectInaudible(ana, sipPhone);
  await pressButton(ana, "Resume");

  await controllers.crash();
  await controllers.recover();
  await pressButton(ana, "Keypad");
  await pressButton(ana, "5");
  expect((await sipPhone.waitForEvent("CALL_DTMF_START")).param).toBe("5");
  await expectMutuallyAudible(ana, sipPhone);

  await pressButton(ana, "End");
  await sipPhone.waitForEvent("CALL_CLOSED");
  expect(await listChargesCents(ana.session)).toEqual([RATE_CENTS]);
});

test("a relayed call gains and loses a phone, and recovers from a relay outage", async ({
  sipPhone,
  coturn,
  openCallDevice,
}) => {
  const [ana, kenji] = await Promise.all([
    openCallDevice("Ana", 440),
    openCallDevice("Kenji", 1000),
  ]);
  addCredit(ana.session, 100);
  const callId = await connectCall(ana, kenji);

  await connectPhone(ana.session, sipPhone, callId);
  await expectMutuallyAudible(ana, kenji, sipPhone);

  sipPhone.sendCommand("hangup");
  await expect(
    kenji.page.getByRole("img", { name: "Phone number" }),
  ).toBeHidden();
  await expectMutuallyAudible(ana, kenji);
  expect(await listChargesCents(ana.session)).toEqual([RATE_CENTS]);

  // Silence without coturn proves that the peers have no direct path.
  await coturn.kill();
  await expectInaudible(ana, kenji);
  await expect(
    kenji.page.getByRole("img", { name: "Ana, Reconnecting" }),
  ).toBeVisible();

  coturn.start();
  await expectMutuallyAudible(ana, kenji);
});

test("a busy number costs nothing", async ({ sipPhone }) => {
  const payer = await createPayer();
  const callId = await dialPhone(payer);
  await sipPhone.waitForEvent("CALL_INCOMING");

  sipPhone.sendCommand("hangup");

  await expectLegState(payer, callId, "busy");
  expect(await listChargesCents(payer)).toEqual([]);
});

test.describe(() => {
  test.use({ hasEarlyMedia: true });

  test("early media without an answer costs nothing", async ({ sipPhone }) => {
    const payer = await createPayer();
    const callId = await dialPhone(payer);
    await sipPhone.waitForEvent("CALL_RTPESTAB");

    backdateCall(callId, 45);

    await sipPhone.waitForEvent("CALL_CLOSED");
    await expectLegState(payer, callId, "unanswered");
    expect(await listChargesCents(payer)).toEqual([]);
  });
});

test("the call is cut off when credit runs out", async ({ sipPhone }) => {
  const payer = await createPayer(2 * RATE_CENTS + 1);
  const callId = await connectPhone(payer, sipPhone);

  backdateCall(callId, 118);

  await sipPhone.waitForEvent("CALL_CLOSED");
  expect(await listChargesCents(payer)).toEqual([2 * RATE_CENTS]);
});

test("a hang-up while the controller is down is settled once", async ({
  sipPhone,
  controllers,
}) => {
  const payer = await createPayer();
  const callId = await connectPhone(payer, sipPhone);
  backdateCall(callId, 20);

  await controllers.crash();
  sipPhone.sendCommand("hangup");
  await sipPhone.waitForEvent("CALL_CLOSED");
  await controllers.recover();

  await expectLegState(payer, callId, "left");
  expect(await listChargesCents(payer)).toEqual([RATE_CENTS]);
});

test("a Janus crash fails the call and settles it once", async ({
  sipPhone,
  janus,
}) => {
  const payer = await createPayer();
  const callId = await connectPhone(payer, sipPhone);
  backdateCall(callId, 20);

  await janus.kill();

  await expectLegState(payer, callId, "failed");
  expect(await listChargesCents(payer)).toEqual([RATE_CENTS]);
});
