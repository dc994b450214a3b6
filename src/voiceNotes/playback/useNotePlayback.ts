import { useNotePlaybackStore } from "./playback";

/** Returns one note's playback state. Progress of another note causes no render. */
export function useNotePlayback(noteId: string): {
  isPlaying: boolean;
  positionMs: number;
} {
  const isPlaying = useNotePlaybackStore(
    (state) => state.noteId === noteId && state.isPlaying,
  );
  const positionMs = useNotePlaybackStore((state) =>
    state.noteId === noteId ? state.positionMs : 0,
  );
  return { isPlaying, positionMs };
}
