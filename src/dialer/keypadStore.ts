import type { CountryCode } from "libphonenumber-js/max";
import { create } from "zustand";

import { useCurrentUser } from "../auth/sessionStore";
import { getHomeRegion } from "../phone/getHomeRegion";
import { parsePhoneEntry } from "../phone/phoneEntry";
import { type DialEntry, parseDialString } from "./dialString";

/** Outside the screen, so that the number survives a change of segment or tab. */
const useKeypadStore = create<{ dialString: string; region?: CountryCode }>(
  () => ({ dialString: "" }),
);

export function useDialEntry(): DialEntry {
  const { dialString, region } = useKeypadStore();
  const { phone: ownPhone } = useCurrentUser();
  return { dialString, region: region ?? getHomeRegion(ownPhone) };
}

export function setDialString(text: string): void {
  useKeypadStore.setState({ dialString: parseDialString(text) });
}

export function appendKey(key: string): void {
  setDialString(useKeypadStore.getState().dialString + key);
}

export function deleteLastKey(): void {
  setDialString(useKeypadStore.getState().dialString.slice(0, -1));
}

/** Replaces a typed calling code, and keeps the national digits. */
export function selectRegion(region: CountryCode): void {
  useKeypadStore.setState(({ dialString }) => ({
    region,
    dialString: dialString.startsWith("+")
      ? parsePhoneEntry(dialString, region).digits.replace(/^\+.*/, "")
      : dialString,
  }));
}

/** The session task that clears the keypad when its session ends. */
export function startKeypad(): () => void {
  return () => useKeypadStore.setState(useKeypadStore.getInitialState(), true);
}
