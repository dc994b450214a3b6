import { emitEvent } from "../../api/socket";
import type { ServerEvents } from "../../api/types";
import type { IceConfiguration, WebRtc } from "../../services/WebRtc";
import {
  type Call,
  getJoinedPeers,
  type Participant,
  RECONNECT_TIMEOUT_MS,
} from "../call";
import { endCall } from "../callActions";
import { selectBoundCalls, useCallStore } from "../callStore";
import { CaptureController } from "./CaptureController";
import { PeerSession } from "./PeerSession";

/** Makes the microphone and a mesh of peer sessions match the calls in the store. */
export class CallEngine {
  /** By peer id. */
  private readonly sessions = new Map<string, PeerSession>();
  /** By call id. */
  private readonly failureTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  private readonly microphone: CaptureController;

  constructor(private readonly webRtc: WebRtc) {
    this.microphone = new CaptureController({
      openDevice: () => webRtc.openMicrophone(),
      onOpen: () => this.applyState(),
      onError: () => {
        for (const { id } of selectBoundCalls(useCallStore.getState())) {
          endCall(id, { hasFailed: true });
        }
      },
    });
  }

  applyState(): void {
    const state = useCallStore.getState();
    const calls = selectBoundCalls(state);
    this.closeUnusedSessions(calls);
    this.microphone.setNeeded(calls.length > 0);
    if (this.microphone.track) this.microphone.track.enabled = !state.isMuted;
    calls.forEach((call) => this.updateSessions(call));
    this.updateFailureTimers(calls);
  }

  handleSignal({ peerId, signal }: ServerEvents["call:signal"]): void {
    this.sessions.get(peerId)?.handleSignal(signal);
  }

  restartIce(): void {
    this.sessions.forEach((session) => session.restartIce());
  }

  private closeUnusedSessions(calls: Call[]): void {
    const peerIds = calls.flatMap(getJoinedPeers).map(({ id }) => id);
    for (const [peerId, session] of this.sessions) {
      if (!peerIds.includes(peerId)) {
        session.close();
        this.sessions.delete(peerId);
      }
    }
  }

  private updateSessions(call: Call): void {
    const { iceConfiguration, ownParticipant } = call;
    if (!iceConfiguration) return;
    for (const peer of getJoinedPeers(call)) {
      const session =
        this.sessions.get(peer.id) ??
        this.createSession(call, peer, iceConfiguration);
      this.sessions.set(peer.id, session);
      session.setConfiguration(iceConfiguration);
      session.setMedia({
        audioTrack: this.microphone.track,
        isHeld: ownParticipant.isHeld || peer.isHeld,
      });
    }
  }

  private createSession(
    call: Call,
    peer: Participant,
    configuration: IceConfiguration,
  ): PeerSession {
    return new PeerSession({
      webRtc: this.webRtc,
      peerId: peer.id,
      // The server notifies participants in position order, so the peer is ready for the offer.
      isOfferer: call.ownParticipant.position > peer.position,
      configuration,
      sendSignal: (signal) => {
        // A lost signal is replaced by the session's next negotiation.
        emitEvent("call:signal", {
          callId: call.id,
          peerId: peer.id,
          signal,
        }).catch(() => undefined);
      },
      onStatusChange: (status) =>
        useCallStore.setState(({ connectionStatuses }) => ({
          connectionStatuses: { ...connectionStatuses, [peer.id]: status },
        })),
    });
  }

  /** A call fails when no peer has been reachable for `RECONNECT_TIMEOUT_MS`. */
  private updateFailureTimers(calls: Call[]): void {
    const { connectionStatuses } = useCallStore.getState();
    const unconnectedCallIds = calls
      .filter((call) => {
        const peers = getJoinedPeers(call);
        return (
          peers.length > 0 &&
          peers.every(({ id }) => connectionStatuses[id] !== "connected")
        );
      })
      .map(({ id }) => id);

    for (const [callId, timer] of this.failureTimers) {
      if (!unconnectedCallIds.includes(callId)) {
        clearTimeout(timer);
        this.failureTimers.delete(callId);
      }
    }
    for (const callId of unconnectedCallIds) {
      if (!this.failureTimers.has(callId)) {
        const failCall = () => endCall(callId, { hasFailed: true });
        this.failureTimers.set(
          callId,
          setTimeout(failCall, RECONNECT_TIMEOUT_MS),
        );
      }
    }
  }
}
