import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import { TaskQueue } from "../sync/TaskQueue";
import { usePreferenceStore } from "./preferenceStore";

/** Registers the device's token at launch, and again whenever it or the preferences change. */
export function startPushRegistration({
  pushGateway,
  appLifecycle,
}: Services): () => void {
  const abortController = new AbortController();
  let registeredJson: string | undefined;

  const registrationQueue = new TaskQueue(async () => {
    const token = await pushGateway.getToken();
    const preferences = usePreferenceStore.getState();
    const json = JSON.stringify([token, preferences]);
    if (token && json !== registeredJson && !abortController.signal.aborted) {
      await pushGateway.register(token, preferences);
      registeredJson = json;
    }
  }, abortController.signal);

  const scheduleRegistration = () => registrationQueue.schedule();
  scheduleRegistration();
  return combineCleanups([
    () => abortController.abort(),
    usePreferenceStore.subscribe(scheduleRegistration),
    appLifecycle.subscribe(scheduleRegistration),
    () => void pushGateway.unregister(),
  ]);
}
