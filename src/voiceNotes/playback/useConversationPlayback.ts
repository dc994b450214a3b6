import { useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";

import type { Message } from "../../messages/data/types";
import { stopNote, useNotePlaybackStore } from "./playback";

/** Stops a voice note whose controls are no longer on screen: it was deleted, or the user left. */
export function useConversationPlayback(messages: readonly Message[]): void {
  useFocusEffect(useCallback(() => stopNote, []));

  const noteId = useNotePlaybackStore((state) => state.noteId);
  const isListed = messages.some(
    ({ id, deletedForAll }) => id === noteId && !deletedForAll,
  );
  useEffect(
    () => () => {
      if (isListed && useNotePlaybackStore.getState().noteId === noteId) {
        stopNote();
      }
    },
    [isListed, noteId],
  );
}
