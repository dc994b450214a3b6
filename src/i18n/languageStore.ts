import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { useSyncExternalStore } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { getLanguageCode } from "./getLanguageCode";
import { DEFAULT_LANGUAGE, isLanguage, type Language } from "./languages";

function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) =>
    getLanguageCode(locale.languageTag),
  );
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

export const useLanguageStore = create<{ language: Language }>()(
  persist(() => ({ language: getDeviceLanguage() }), {
    name: "language",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function getLanguage(): Language {
  return useLanguageStore.getState().language;
}

export function setLanguage(language: Language): void {
  useLanguageStore.setState({ language });
}

export function useLanguage(): Language {
  return useLanguageStore((state) => state.language);
}

export function useIsLanguageRestored(): boolean {
  const { onFinishHydration, hasHydrated } = useLanguageStore.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}
