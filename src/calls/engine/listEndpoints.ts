import { type Call, getJoinedPeers } from "../call";

/** The other end of a media connection. */
export interface Endpoint {
  id: string;
  /** Whether the user creates the offers. Only one side does, so two offers never collide. */
  isOfferer: boolean;
  hasVideo: boolean;
  isHeld: boolean;
}

/** A call with a phone number goes through its bridge; any other call is a mesh. */
export function listEndpoints(call: Call): Endpoint[] {
  const { position, isHeld } = call.ownParticipant;
  if (call.bridgeId) {
    return [{ id: call.bridgeId, isOfferer: true, hasVideo: false, isHeld }];
  }
  return getJoinedPeers(call).map((peer) => ({
    id: peer.id,
    // The server notifies participants in position order, so the peer is ready for the offer.
    isOfferer: position > peer.position,
    hasVideo: true,
    isHeld: isHeld || peer.isHeld,
  }));
}
