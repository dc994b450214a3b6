import type { Participant } from "../../src/calls/call";
import { useCallStore } from "../../src/calls/callStore";
import type { WebRtc } from "../../src/services/WebRtc";
import { useDevSettingsStore } from "../devSettingsStore";
import { FakePeerConnection } from "./FakePeerConnection";

/** The user that server/dev/demo_user operates. It answers calls but has no media. */
const AUTOMATED_USER_HANDLE = "robin";

/** The demo user and the fake carrier have no media, unless the dev menu says otherwise. */
function hasRealMedia(peer: Participant | undefined): boolean {
  const { callMedia } = useDevSettingsStore.getState();
  if (callMedia !== "automatic") return callMedia === "real";
  return Boolean(peer?.user && peer.user.handle !== AUTOMATED_USER_HANDLE);
}

function listPeers(): Participant[] {
  return useCallStore.getState().calls.flatMap((call) => call.peers);
}

export function createFakeWebRtc(deviceWebRtc: WebRtc): WebRtc {
  return {
    VideoView: deviceWebRtc.VideoView,
    // A call without real media also works on a computer without a microphone.
    openDevice: (source) =>
      deviceWebRtc.openDevice(source).catch((error: unknown) => {
        if (source !== "microphone" || listPeers().some(hasRealMedia))
          throw error;
        return { track: { kind: "audio", enabled: true }, close() {} };
      }),
    createPeerConnection: (options) =>
      hasRealMedia(listPeers().find(({ id }) => id === options.endpointId))
        ? deviceWebRtc.createPeerConnection(options)
        : new FakePeerConnection(options),
  };
}
