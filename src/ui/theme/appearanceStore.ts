import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const APPEARANCES = ["system", "light", "dark"] as const;
type Appearance = (typeof APPEARANCES)[number];

interface AppearanceState {
  appearance: Appearance;
  /** True once reading the stored preference has succeeded or failed. */
  isHydrated: boolean;
  setAppearance: (appearance: Appearance) => void;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist(
    (set) => ({
      appearance: "system",
      isHydrated: false,
      setAppearance: (appearance) => {
        set({ appearance });
      },
    }),
    {
      name: "appearance",
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ appearance }) => ({ appearance }),
      onRehydrateStorage: () => () => {
        useAppearanceStore.setState({ isHydrated: true });
      },
    },
  ),
);
