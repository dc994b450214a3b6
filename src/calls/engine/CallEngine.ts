import { emitEvent } from "../../api/socket";
import type { ServerEvents } from "../../api/types";
import { i18n } from "../../i18n/i18n";
import type { Services } from "../../services/Services";
import type { IceConfiguration } from "../../services/WebRtc";
import { showToast } from "../../ui/overlays/toastStore";
import { type Call, RECONNECT_TIMEOUT_MS } from "../call";
import { endCall, setSpeakerOn } from "../callActions";
import {
  selectBoundCalls,
  selectIsCameraActive,
  useCallStore,
} from "../callStore";
import { useMediaStore } from "../mediaStore";
import { CaptureController } from "./CaptureController";
import { type Endpoint, listEndpoints } from "./listEndpoints";
import { PeerSession } from "./PeerSession";
import { startStatsMonitor } from "./startStatsMonitor";

/** Makes the capture devices and peer sessions match the store, while the device has a call. */
export class CallEngine {
  /** By endpoint id. */
  private readonly sessions = new Map<string, PeerSession>();
  /** By call id. */
  private readonly failureTimers = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  private readonly stopStatsMonitor = startStatsMonitor(this.sessions);
  private readonly microphone: CaptureController;
  private readonly camera: CaptureController;

  constructor(private readonly services: Services) {
    this.microphone = new CaptureController(services.webRtc, {
      onTrackChange: () => this.applyState(),
      onError: () => {
        for (const { id } of selectBoundCalls(useCallStore.getState())) {
          endCall(id, { hasFailed: true });
        }
      },
    });
    this.camera = new CaptureController(services.webRtc, {
      onTrackChange: (localVideoTrack) => {
        useMediaStore.setState({ localVideoTrack });
        if (localVideoTrack && useCallStore.getState().isSpeakerPending) {
          setSpeakerOn(true);
        }
      },
      onError: () => {
        useCallStore.setState({ cameraCallIds: [] });
        showToast({
          message: i18n.t("notices.cameraFailed", { ns: "calls" }),
          kind: "error",
        });
      },
    });
  }

  applyState(): void {
    const state = useCallStore.getState();
    const calls = selectBoundCalls(state);
    this.microphone.setSource("microphone");
    this.camera.setSource(
      selectIsCameraActive(state) && this.canSendVideo() ? state.camera : null,
    );
    if (this.microphone.track) this.microphone.track.enabled = !state.isMuted;
    this.updateSessions(calls);
    this.updateFailureTimers(calls);
  }

  handleSignal({ peerId, signal }: ServerEvents["call:signal"]): void {
    this.sessions.get(peerId)?.handleSignal(signal);
  }

  restartIce(): void {
    this.sessions.forEach((session) => session.restartIce());
  }

  close(): void {
    this.stopStatsMonitor();
    this.updateSessions([]);
    this.updateFailureTimers([]);
    this.microphone.close();
    this.camera.close();
  }

  private canSendVideo(): boolean {
    const { appLifecycle, backgroundCall } = this.services;
    return (
      !useMediaStore.getState().isVideoSuspended &&
      (appLifecycle.isForeground() || backgroundCall.canUseCamera)
    );
  }

  private updateSessions(calls: Call[]): void {
    const endpointIds = calls.flatMap(listEndpoints).map(({ id }) => id);
    for (const [endpointId, session] of this.sessions) {
      if (!endpointIds.includes(endpointId)) {
        session.close();
        this.sessions.delete(endpointId);
      }
    }
    for (const call of calls) {
      const { iceConfiguration } = call;
      if (!iceConfiguration) continue;
      for (const endpoint of listEndpoints(call)) {
        const session =
          this.sessions.get(endpoint.id) ??
          this.createSession(call.id, endpoint, iceConfiguration);
        this.sessions.set(endpoint.id, session);
        session.setConfiguration(iceConfiguration);
        session.setMedia({
          audioTrack: this.microphone.track,
          videoTrack: this.camera.track,
          isHeld: endpoint.isHeld,
        });
      }
    }
  }

  private createSession(
    callId: string,
    endpoint: Endpoint,
    configuration: IceConfiguration,
  ): PeerSession {
    return new PeerSession({
      webRtc: this.services.webRtc,
      endpoint,
      configuration,
      sendSignal: (signal) => {
        // A lost signal is replaced by the session's next negotiation.
        emitEvent("call:signal", { callId, peerId: endpoint.id, signal }).catch(
          () => undefined,
        );
      },
      onStatusChange: (status) =>
        useMediaStore.setState(({ connectionStatuses }) => ({
          connectionStatuses: { ...connectionStatuses, [endpoint.id]: status },
        })),
      onVideoTrack: (track) =>
        useMediaStore.setState(({ remoteVideoTracks }) => ({
          remoteVideoTracks: { ...remoteVideoTracks, [endpoint.id]: track },
        })),
    });
  }

  /** A call fails when none of its endpoints has been reachable for `RECONNECT_TIMEOUT_MS`. */
  private updateFailureTimers(calls: Call[]): void {
    const { connectionStatuses } = useMediaStore.getState();
    const unconnectedCallIds = calls
      .filter((call) => {
        const statuses = listEndpoints(call).map(
          ({ id }) => connectionStatuses[id],
        );
        return statuses.length > 0 && !statuses.includes("connected");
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
