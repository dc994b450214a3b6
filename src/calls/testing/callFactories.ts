import type { Call, Participant, PhoneLeg } from "../call";

export const DEVICE_SESSION_ID = "this-device";

export function createParticipant(
  name: string,
  overrides: Partial<Participant> = {},
): Participant {
  const handle = name.toLowerCase();
  return {
    id: `participant-${handle}`,
    position: 0,
    user: { id: `user-${handle}`, displayName: name, handle, avatarUrl: null },
    state: "joined",
    isHeld: false,
    isMuted: false,
    isCameraOn: false,
    isReconnecting: false,
    phoneLeg: null,
    ...overrides,
  };
}

interface CallOverrides extends Partial<Call> {
  own?: Partial<Participant>;
  peer?: Partial<Participant>;
}

/** A call from `name` that the user has answered on this device. */
export function createActiveCall(
  name: string,
  { own, peer, ...overrides }: CallOverrides = {},
): Call {
  const id = overrides.id ?? `call-${name.toLowerCase()}`;
  return {
    id,
    kind: "app_voice",
    roomName: id,
    callerId: `user-${name.toLowerCase()}`,
    participants: [],
    state: "active",
    startedAt: "2026-03-10T09:00:00",
    answeredAt: "2026-03-10T09:00:05",
    endedAt: null,
    durationSeconds: 0,
    costCents: 0,
    bridgeId: null,
    revision: 2,
    ownParticipant: createParticipant("Sam", {
      id: `own-${id}`,
      position: 1,
      ...own,
    }),
    peers: [createParticipant(name, peer)],
    deviceSessionId: DEVICE_SESSION_ID,
    iceConfiguration: { iceServers: [], iceTransportPolicy: "all" },
    ...overrides,
  };
}

const UNANSWERED = {
  answeredAt: null,
  durationSeconds: null,
  iceConfiguration: null,
};

export function createIncomingCall(
  name: string,
  overrides: CallOverrides = {},
): Call {
  return createActiveCall(name, {
    ...UNANSWERED,
    state: "ringing",
    revision: 1,
    deviceSessionId: null,
    own: { state: "ringing" },
    peer: { state: "dialing" },
    ...overrides,
  });
}

export function createOutgoingCall(
  name: string,
  { own, ...overrides }: CallOverrides = {},
): Call {
  return createActiveCall(name, {
    ...UNANSWERED,
    state: "ringing",
    revision: 1,
    own: { state: "dialing", position: 0, ...own },
    peer: { state: "ringing", position: 1 },
    ...overrides,
  });
}

export function createMissedCall(
  name: string,
  overrides: CallOverrides = {},
): Call {
  return createIncomingCall(name, {
    state: "missed",
    revision: 2,
    own: { state: "unanswered" },
    ...overrides,
  });
}

export function createCompletedCall(
  name: string,
  overrides: CallOverrides = {},
): Call {
  return createActiveCall(name, {
    state: "ended",
    revision: 9,
    durationSeconds: 372,
    own: { state: "left" },
    peer: { state: "left" },
    ...overrides,
  });
}

/** An answered call at 10 cents a minute, with credit for two minutes. */
export function createPhoneCall(
  leg: Partial<PhoneLeg> = {},
  overrides: CallOverrides = {},
): Call {
  const phoneLeg = {
    phone: "+61491570156",
    lineType: "mobile",
    perMinuteCents: 10,
    costCents: 10,
    durationSeconds: 1,
    maxDurationSeconds: 120,
    cutoffCode: null,
    ...leg,
  };
  return createActiveCall("Phone", {
    kind: "pstn",
    bridgeId: "bridge",
    costCents: phoneLeg.costCents,
    durationSeconds: phoneLeg.durationSeconds,
    own: { position: 0 },
    peer: { position: 1, user: null, phoneLeg },
    ...overrides,
  });
}
