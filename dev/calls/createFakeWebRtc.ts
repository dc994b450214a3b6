import { useCallStore } from "../../src/calls/callStore";
import type { WebRtc } from "../../src/services/WebRtc";
import { useDevSettingsStore } from "../devSettingsStore";
import { FakePeerConnection } from "./FakePeerConnection";

/** The user that server/dev/demo_user operates. It answers calls but has no media. */
const AUTOMATED_USER_HANDLE = "robin";

function isMediaFaked(): boolean {
  return useDevSettingsStore.getState().callMedia === "fake";
}

function listPeers() {
  return useCallStore.getState().calls.flatMap((call) => call.peers);
}

function hasRealMedia({ user }: { user: { handle: string } }): boolean {
  return !isMediaFaked() && user.handle !== AUTOMATED_USER_HANDLE;
}

/** Fakes the connection to the demo user, and all media when the dev menu says so. */
export function createFakeWebRtc(deviceWebRtc: WebRtc): WebRtc {
  return {
    // A call to the demo user also works on a computer without a microphone.
    openMicrophone: () =>
      deviceWebRtc.openMicrophone().catch((error: unknown) => {
        if (listPeers().some(hasRealMedia)) throw error;
        return { track: { kind: "audio", enabled: true }, close() {} };
      }),
    createPeerConnection: (options) =>
      listPeers().some(
        (peer) => peer.id === options.peerId && hasRealMedia(peer),
      )
        ? deviceWebRtc.createPeerConnection(options)
        : new FakePeerConnection(options),
  };
}
