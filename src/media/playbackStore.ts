import { create } from "zustand";

/** The one player that may make sound. Starting another stops it. */
const usePlaybackStore = create<{ playerId: string | null }>(() => ({
  playerId: null,
}));

export function useIsPlaying(playerId: string): boolean {
  return usePlaybackStore((state) => state.playerId === playerId);
}

export function startPlayback(playerId: string): void {
  usePlaybackStore.setState({ playerId });
}

export function stopPlayback(playerId: string): void {
  if (usePlaybackStore.getState().playerId === playerId) {
    usePlaybackStore.setState({ playerId: null });
  }
}

/** Returns the unsubscribe function. */
export function subscribeToPlayer(
  listener: (playerId: string | null) => void,
): () => void {
  return usePlaybackStore.subscribe(({ playerId }) => listener(playerId));
}
