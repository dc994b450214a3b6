import {
  type Call,
  type ConnectionStatus,
  isLive,
  type Participant,
} from "./call";

export type CallStatus = ConnectionStatus | "calling" | "held";

type ConnectionStatuses = Record<string, ConnectionStatus>;

/** A call has the status of its best-connected peer. */
const STATUS_PRIORITY: CallStatus[] = [
  "connected",
  "held",
  "reconnecting",
  "connecting",
];

export function getPeerStatus(
  call: Call,
  peer: Participant,
  connectionStatuses: ConnectionStatuses,
): CallStatus {
  if (peer.state !== "joined") return "calling";
  if (peer.isReconnecting) return "reconnecting";
  return peer.isHeld
    ? "held"
    : (connectionStatuses[call.bridgeId ?? peer.id] ?? "connecting");
}

export function getCallStatus(
  call: Call,
  connectionStatuses: ConnectionStatuses,
): CallStatus {
  if (call.ownParticipant.isHeld) return "held";
  const peerStatuses = call.peers
    .filter(isLive)
    .map((peer) => getPeerStatus(call, peer, connectionStatuses));
  return (
    STATUS_PRIORITY.find((status) => peerStatuses.includes(status)) ?? "calling"
  );
}
