import type { Schemas } from "../api/types";

export type Call = Schemas["CallResponse"];
export type CallKind = Call["kind"];
export type Participant = Schemas["ParticipantResponse"];
export type Signal = Schemas["CallSignal"]["signal"];
export type CallUser = Pick<
  Schemas["PublicUser"],
  "id" | "displayName" | "avatarUrl"
>;
export type ConnectionStatus = "connecting" | "connected" | "reconnecting";

/** How long a call survives without the server or without media. */
export const RECONNECT_TIMEOUT_MS = 30_000;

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

/** The users who name a call: those in it now or, once it has ended, those who took part. */
export function getPeerUsers(call: Call): CallUser[] {
  const peers = isLive(call.ownParticipant)
    ? call.peers.filter(isLive)
    : call.peers;
  return peers.map(({ user }) => user);
}
