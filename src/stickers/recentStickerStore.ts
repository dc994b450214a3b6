import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { getSession, hasSignedOut } from "../auth/sessionStore";

const MAX_RECENT_COUNT = 16;

/** Most recently sent first. */
export const useRecentStickerStore = create<{ mediaKeys: string[] }>()(
  persist(() => ({ mediaKeys: [] as string[] }), {
    name: "recentStickers",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function addRecentSticker(mediaKey: string): void {
  useRecentStickerStore.setState(({ mediaKeys }) => ({
    mediaKeys: [...new Set([mediaKey, ...mediaKeys])].slice(
      0,
      MAX_RECENT_COUNT,
    ),
  }));
}

/** The session task that clears the account's recent stickers on sign-out. */
export function startRecentStickers(): () => void {
  const userId = getSession().user.id;
  return () => {
    if (hasSignedOut(userId)) {
      useRecentStickerStore.setState({ mediaKeys: [] });
    }
  };
}
