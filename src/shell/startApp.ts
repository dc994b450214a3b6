import { restoreSession } from "../auth/session";
import { useSessionStore } from "../auth/sessionStore";
import { startTokenRevocation } from "../auth/startTokenRevocation";
import { startLinkDeferral } from "../links/deferredLink";
import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import { startSessionTasks } from "./sessionTasks";

/**
 * Restores the stored session and runs the session tasks of each session. It runs outside React:
 * a render error or a destroyed Android activity must not end a call or clear the account's data.
 */
export function startApp(services: Services): () => void {
  let stopSessionTasks: (() => void) | undefined;

  const unsubscribe = useSessionStore.subscribe(
    ({ session }, previousState) => {
      if (session?.token !== previousState.session?.token) {
        stopSessionTasks?.();
        stopSessionTasks = session ? startSessionTasks(services) : undefined;
      }
    },
  );

  return combineCleanups([
    unsubscribe,
    startTokenRevocation(services),
    startLinkDeferral(restoreSession(services)),
    () => stopSessionTasks?.(),
  ]);
}
