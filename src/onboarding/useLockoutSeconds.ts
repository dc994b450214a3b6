import { useSignInStore } from "./signInStore";
import { useRemainingSeconds } from "./useRemainingSeconds";

/** Returns how long sign-in remains locked for `phone`, or 0. */
export function useLockoutSeconds(phone: string | undefined): number {
  const lockout = useSignInStore((state) => state.lockout);
  return useRemainingSeconds(
    lockout && lockout.phone === phone ? lockout.endsAtMs : 0,
  );
}
