import { createStore, type StoreApi } from "zustand";

import type { Message } from "./data/types";

export type ComposerMode =
  | { type: "reply"; message: Message }
  | { type: "edit"; message: Message; text: string };

export type MessageOverlayType =
  "menu" | "emojiPicker" | "forward" | "readBy" | "reactions";

interface InteractionState {
  composerMode: ComposerMode | null;
  overlayType: MessageOverlayType | null;
  /** The subject of the overlay. It is kept after closing, for the exit animation. */
  selectedMessageId: string | null;
  /** The window coordinate of the selected message's top edge. */
  anchorY: number;
  /** The message to scroll to and highlight. */
  highlightedSequence: number | null;
}

export type InteractionStore = StoreApi<InteractionState>;

/** Creates the interface state that one conversation screen's timeline, overlays and composer share. */
export function createInteractionStore(
  highlightedSequence: number | null,
): InteractionStore {
  return createStore<InteractionState>(() => ({
    composerMode: null,
    overlayType: null,
    selectedMessageId: null,
    anchorY: 0,
    highlightedSequence,
  }));
}
