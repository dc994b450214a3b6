import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { getDeviceRegion } from "../phone/countries";
import type { PhoneEntry } from "../phone/phoneEntry";

export interface CodeRequest {
  phone: string;
  resendAtMs: number;
}

interface SignInState {
  phoneEntry: PhoneEntry;
  codeRequest: CodeRequest | null;
  lockout: { phone: string; endsAtMs: number } | null;
}

/** The entered number is persisted because a change of layout direction reloads the app. */
export const useSignInStore = create<SignInState>()(
  persist(
    (): SignInState => ({
      phoneEntry: { region: getDeviceRegion(), digits: "" },
      codeRequest: null,
      lockout: null,
    }),
    {
      name: "signIn",
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ phoneEntry }) => ({ phoneEntry }),
    },
  ),
);

export function setPhoneEntry(phoneEntry: PhoneEntry): void {
  useSignInStore.setState({ phoneEntry });
}

export function resetSignInState(): void {
  useSignInStore.setState(useSignInStore.getInitialState());
}
