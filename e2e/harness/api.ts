import { randomInt, randomUUID } from "node:crypto";

import { expect } from "@playwright/test";
import { io, type Socket } from "socket.io-client";

import type { ApiResponse } from "../../src/api/types";

export type Session = ApiResponse<"post", "/auth/verify">;

const ACKNOWLEDGEMENT_TIMEOUT_MS = 30_000;
// 555-0100 to 555-0199 are fictional in every area code. The demo users have 202.
const AREA_CODES = [
  203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217, 218, 219,
];

const socketsByToken = new Map<string, Socket>();
/** Keeps concurrent sign-ups apart before the server has sent either an SMS. */
const generatedPhones = new Set<string>();

/** Resolves with the response body, and throws on an error status. */
export async function requestApi(
  method: string,
  path: string,
  { session, body }: { session?: Session; body?: object } = {},
) {
  const response = await fetch(`${process.env.E2E_SERVER_URL}${path}`, {
    method: method.toUpperCase(),
    headers: {
      // gunicorn closes an idle connection sooner than Node stops reusing it.
      Connection: "close",
      ...(body && { "Content-Type": "application/json" }),
      ...(session && { Authorization: `Bearer ${session.token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** Resolves with the acknowledgement. The session's socket stays connected until the test ends. */
export async function emitEvent(
  session: Session,
  name: string,
  payload: object,
) {
  const socket =
    socketsByToken.get(session.token) ??
    io(process.env.E2E_SERVER_URL, {
      auth: { token: session.token },
      transports: ["websocket"],
      forceNew: true,
    });
  socketsByToken.set(session.token, socket);

  const acknowledgement = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(name, payload);
  if (acknowledgement?.error) {
    throw new Error(`${name} failed: ${JSON.stringify(acknowledgement.error)}`);
  }
  return acknowledgement;
}

export function disconnectSockets(): void {
  socketsByToken.forEach((socket) => socket.disconnect());
  socketsByToken.clear();
}

async function listSentSms(phone: string): Promise<{ body: string }[]> {
  const path = `/dev/sms?to=${encodeURIComponent(phone)}`;
  return (await requestApi("get", path)).items;
}

/** Returns a fictional US number in E.164 that has not been used in this run. */
export async function generatePhone(): Promise<string> {
  const areaCode = AREA_CODES[randomInt(AREA_CODES.length)];
  const phone = `+1${areaCode}5550${randomInt(100, 200)}`;
  const isGenerated = generatedPhones.has(phone);
  generatedPhones.add(phone);
  const isUsed = isGenerated || (await listSentSms(phone)).length > 0;
  return isUsed ? generatePhone() : phone;
}

export async function waitForSignInCode(phone: string): Promise<string> {
  await expect.poll(() => listSentSms(phone)).not.toHaveLength(0);
  const [latestSms] = await listSentSms(phone);
  return latestSms.body.match(/\d{6}/)[0];
}

/** Signs up a new user with a complete profile. */
export async function createUser(displayName: string): Promise<Session> {
  const phone = await generatePhone();
  await requestApi("post", "/auth/code", { body: { phone } });
  const code = await waitForSignInCode(phone);
  const session = await requestApi("post", "/auth/verify", {
    body: { phone, code },
  });
  const { handle } = await requestApi(
    "get",
    `/handles/suggestion?${new URLSearchParams({ displayName })}`,
    { session },
  );
  const user = await requestApi("patch", "/me", {
    session,
    body: { displayName, handle },
  });
  return { ...session, user };
}

/** Demo users are shared by every test of a run, so a test that changes data uses `createUser`. */
export async function signInDemoUser(handle: string): Promise<Session> {
  const { items: users } = await requestApi("get", "/dev/users");
  const user = users.find((candidate) => candidate.handle === handle);
  if (!user) {
    throw new Error(`No demo user has handle=${handle}`);
  }
  return requestApi("post", `/dev/users/${user.id}/sessions`);
}

export async function createFriendship(first: Session, second: Session) {
  await requestApi("put", `/friends/${second.user.id}`, { session: first });
  await requestApi("put", `/friends/${first.user.id}`, { session: second });
}

export function createConversation(creator: Session, peer: Session) {
  return requestApi("post", "/conversations", {
    session: creator,
    body: { type: "private", memberIds: [peer.user.id] },
  });
}

export function sendMessage(
  sender: Session,
  conversationId: string,
  body: string,
) {
  return emitEvent(sender, "message:send", {
    id: randomUUID(),
    conversationId,
    kind: "text",
    body,
  });
}
