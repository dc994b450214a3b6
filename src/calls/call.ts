import type { Schemas } from "../api/types";

export type Call = Schemas["CallResponse"];
export type CallKind = Call["kind"];
export type AppCallKind = Exclude<CallKind, "pstn">;
export type Participant = Schemas["ParticipantResponse"];
export type PhoneLeg = Schemas["PhoneLegResponse"];
export type Signal = Schemas["CallSignal"]["signal"];
export type CallUser = Pick<
  Schemas["PublicUser"],
  "id" | "displayName" | "avatarUrl"
>;
export type ConnectionStatus = "connecting" | "connected" | "reconnecting";

/** A number with the rate that the user was shown. */
export type RatedNumber = Pick<PhoneLeg, "phone" | "perMinuteCents">;

/** A user or a number. Both are null for a number that another user added to the call. */
export interface Party {
  user: CallUser | null;
  phoneLeg: RatedNumber | null;
}

/** How long a call survives without the server or without media. */
export const RECONNECT_TIMEOUT_MS = 30_000;
export const MAX_PARTICIPANT_COUNT = 3;

export function getPartyId({ user, phoneLeg }: Party): string | undefined {
  return user?.id ?? phoneLeg?.phone;
}

export function isLive({ state }: Participant): boolean {
  return state === "dialing" || state === "ringing" || state === "joined";
}

export function isIncoming(call: Call): boolean {
  return call.ownParticipant.state === "ringing";
}

export function isStartedByViewer(call: Call): boolean {
  return call.ownParticipant.position === 0;
}

export function getJoinedPeers(call: Call): Participant[] {
  return call.peers.filter((peer) => peer.state === "joined");
}

/** The peers who name a call: those in it now or, once it has ended, all who were invited. */
export function getParties(call: Call): Participant[] {
  return isLive(call.ownParticipant) ? call.peers.filter(isLive) : call.peers;
}

export function isSendingVideo(peer: Participant, call: Call): boolean {
  return (
    peer.state === "joined" &&
    peer.isCameraOn &&
    !peer.isHeld &&
    !call.ownParticipant.isHeld
  );
}
