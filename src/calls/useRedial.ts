import { openKeypad } from "../dialer/openKeypad";
import type { CallKind, Party } from "./call";
import { useStartCall } from "./useStartCall";

/** A user is called at once. A number opens the Keypad, which shows its current rate first. */
export function useRedial(): (party: Party, kind: CallKind) => void {
  const startCall = useStartCall();
  return ({ user, phoneLeg }, kind) => {
    if (user) startCall(user, kind === "pstn" ? "app_voice" : kind);
    else openKeypad(phoneLeg?.phone);
  };
}
