import { selectHasCall, useCallStore } from "../calls/callStore";
import { i18n } from "../i18n/i18n";
import type { VoiceAudio } from "../services/VoiceAudio";
import { showToast } from "../ui/overlays/toastStore";

function hasCall(): boolean {
  return selectHasCall(useCallStore.getState());
}

/** Resolves with false if a call owns the audio session. */
export async function acquireAudioSession(
  voiceAudio: VoiceAudio,
  mode: "playback" | "recording",
): Promise<boolean> {
  if (hasCall()) {
    showToast({
      message: i18n.t("unavailableInCall", { ns: "voiceNotes" }),
      kind: "info",
    });
    return false;
  }
  await voiceAudio.setSessionMode(mode);
  return !hasCall();
}

export function releaseAudioSession(voiceAudio: VoiceAudio): void {
  if (!hasCall()) {
    // iOS refuses while other audio of the app, such as a video, is playing.
    voiceAudio.setSessionMode("idle").catch(() => undefined);
  }
}
