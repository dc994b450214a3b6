import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { getSession, hasSignedOut } from "../auth/sessionStore";
import type { SkinTone } from "./skinTones";

const MAX_RECENT_COUNT = 24;

interface EmojiState {
  skinTone: SkinTone;
  /** Most recently used first, without skin tones. */
  recentEmojis: string[];
}

const INITIAL_STATE: EmojiState = { skinTone: "default", recentEmojis: [] };

export const useEmojiStore = create<EmojiState>()(
  persist(() => INITIAL_STATE, {
    name: "emoji",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useSkinTone(): SkinTone {
  return useEmojiStore((state) => state.skinTone);
}

export function setSkinTone(skinTone: SkinTone): void {
  useEmojiStore.setState({ skinTone });
}

export function addRecentEmoji(emoji: string): void {
  useEmojiStore.setState(({ recentEmojis }) => ({
    recentEmojis: [...new Set([emoji, ...recentEmojis])].slice(
      0,
      MAX_RECENT_COUNT,
    ),
  }));
}

/** The session task that clears the account's skin tone and recent emoji on sign-out. */
export function startEmojiPreferences(): () => void {
  const userId = getSession().user.id;
  return () => {
    if (hasSignedOut(userId)) {
      useEmojiStore.setState(INITIAL_STATE);
    }
  };
}
