import type { AudioStatus } from "expo-audio";
import { create } from "zustand";

import { selectHasCall, useCallStore } from "../../calls/callStore";
import { showErrorToast } from "../../connection/showErrorToast";
import { i18n } from "../../i18n/i18n";
import { ensureFile } from "../../media/downloads/downloads";
import { getContentSource } from "../../media/downloads/fileSources";
import type { Media } from "../../media/types";
import type { Services } from "../../services/Services";
import type { VoiceAudio, VoicePlayer } from "../../services/VoiceAudio";
import { showToast } from "../../ui/overlays/toastStore";
import { acquireAudioSession, releaseAudioSession } from "../audioSession";

const RATES = [1, 1.5, 2];

interface PlaybackState {
  /** The one voice note that is playing or paused. */
  noteId: string | null;
  isPlaying: boolean;
  /** The note plays as soon as its file is on the device. */
  isPending: boolean;
  positionMs: number;
  rate: number;
}

const STOPPED_STATE = {
  noteId: null,
  isPlaying: false,
  isPending: false,
  positionMs: 0,
};

export const useNotePlaybackStore = create<PlaybackState>(() => ({
  ...STOPPED_STATE,
  rate: 1,
}));

let loadedNote:
  | {
      player: VoicePlayer;
      voiceAudio: VoiceAudio;
      subscription: { remove(): void };
    }
  | undefined;

function unloadNote(): void {
  loadedNote?.subscription.remove();
  loadedNote?.player.pause();
  loadedNote?.player.release();
  loadedNote = undefined;
}

function selectNote(noteId: string): void {
  if (useNotePlaybackStore.getState().noteId !== noteId) {
    unloadNote();
    useNotePlaybackStore.setState({ ...STOPPED_STATE, noteId });
  }
}

function failPlayback(): void {
  stopNote();
  showToast({
    message: i18n.t("playbackFailed", { ns: "voiceNotes" }),
    kind: "error",
  });
}

function applyStatus({
  error,
  didJustFinish,
  playing,
  currentTime,
}: AudioStatus): void {
  if (error) {
    failPlayback();
  } else if (didJustFinish) {
    stopNote();
  } else if (playing) {
    useNotePlaybackStore.setState({ positionMs: currentTime * 1000 });
  }
}

function loadNote(voiceAudio: VoiceAudio, uri: string): VoicePlayer {
  const player = voiceAudio.createPlayer(uri);
  loadedNote = {
    player,
    voiceAudio,
    subscription: player.addListener("playbackStatusUpdate", applyStatus),
  };
  const { positionMs } = useNotePlaybackStore.getState();
  if (positionMs > 0) {
    player.seekTo(positionMs / 1000).catch(failPlayback);
  }
  return player;
}

/** Plays or resumes a voice note, and stops any other. */
export async function playNote(
  voiceAudio: VoiceAudio,
  noteId: string,
  uri: string,
): Promise<void> {
  selectNote(noteId);
  try {
    const isAcquired = await acquireAudioSession(voiceAudio, "playback");
    const { noteId: selectedNoteId, rate } = useNotePlaybackStore.getState();
    if (isAcquired && selectedNoteId === noteId) {
      const player = loadedNote?.player ?? loadNote(voiceAudio, uri);
      player.setPlaybackRate(rate, "high");
      player.play();
      useNotePlaybackStore.setState({ isPlaying: true });
    }
  } catch {
    failPlayback();
  }
}

/** Plays a note once its file is on the device, unless playback is paused or another note is selected first. */
export async function downloadAndPlayNote(
  { files, voiceAudio }: Pick<Services, "files" | "voiceAudio">,
  noteId: string,
  media: Media,
): Promise<void> {
  selectNote(noteId);
  useNotePlaybackStore.setState({ isPending: true });
  const uri = await ensureFile(files, getContentSource(media)).catch(
    showErrorToast,
  );
  const { noteId: selectedNoteId, isPending } = useNotePlaybackStore.getState();
  if (isPending && selectedNoteId === noteId) {
    useNotePlaybackStore.setState({ isPending: false });
    if (uri) {
      await playNote(voiceAudio, noteId, uri);
    }
  }
}

export function pauseNote(): void {
  loadedNote?.player.pause();
  useNotePlaybackStore.setState({ isPlaying: false, isPending: false });
}

export function stopNote(): void {
  const voiceAudio = loadedNote?.voiceAudio;
  unloadNote();
  useNotePlaybackStore.setState(STOPPED_STATE);
  if (voiceAudio) {
    releaseAudioSession(voiceAudio);
  }
}

export function seekNote(noteId: string, positionMs: number): void {
  selectNote(noteId);
  useNotePlaybackStore.setState({ positionMs });
  loadedNote?.player.seekTo(positionMs / 1000).catch(failPlayback);
}

export function cyclePlaybackRate(): void {
  const rate =
    RATES[RATES.indexOf(useNotePlaybackStore.getState().rate) + 1] ?? 1;
  useNotePlaybackStore.setState({ rate });
  loadedNote?.player.setPlaybackRate(rate, "high");
}

/** The session task that pauses playback for a call and in the background. */
export function startPlaybackInterruptions({
  appLifecycle,
}: Pick<Services, "appLifecycle">): () => void {
  const unsubscribeFromCalls = useCallStore.subscribe(
    (state, previousState) => {
      if (selectHasCall(state) && !selectHasCall(previousState)) {
        pauseNote();
      }
    },
  );
  const unsubscribeFromLifecycle = appLifecycle.subscribe((isForeground) => {
    if (!isForeground) {
      pauseNote();
    }
  });
  return () => {
    unsubscribeFromCalls();
    unsubscribeFromLifecycle();
    stopNote();
    useNotePlaybackStore.setState({ rate: 1 });
  };
}
