import { useNotePlaybackStore } from "./playback";

/** Returns one note's playback state. Progress of another note causes no render. */
export function useNotePlayback(noteId: string): {
  isPlaying: boolean;
  isPending: boolean;
  positionMs: number;
} {
  const isPlaying = useNotePlaybackStore(
    (state) => state.noteId === noteId && state.isPlaying,
  );
  const isPending = useNotePlaybackStore(
    (state) => state.noteId === noteId && state.isPending,
  );
  const positionMs = useNotePlaybackStore((state) =>
    state.noteId === noteId ? state.positionMs : 0,
  );
  return { isPlaying, isPending, positionMs };
}
