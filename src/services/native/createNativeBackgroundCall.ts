import { AppRegistry } from "react-native";

import {
  BACKGROUND_CALL_TASK_NAME,
  backgroundCallModule,
} from "../../../modules/background-call";
import type { BackgroundCall } from "../BackgroundCall";

/** A refused request leaves the call working for as long as the app is visible. */
function logFailure(error: unknown): void {
  console.warn("The BackgroundCall module refused a request", error);
}

/** iOS needs no module: it has the audio background mode, and the video view starts picture-in-picture. */
export function createNativeBackgroundCall(): BackgroundCall {
  let task: Promise<void> | undefined;
  let completeTask: (() => void) | undefined;
  AppRegistry.registerHeadlessTask(
    BACKGROUND_CALL_TASK_NAME,
    () => async () => task,
  );

  return {
    canUseCamera: backgroundCallModule !== null,
    startService({ title, usesCamera }) {
      task ??= new Promise((resolve) => {
        completeTask = resolve;
      });
      backgroundCallModule?.startService(title, usesCamera).catch(logFailure);
    },
    stopService() {
      completeTask?.();
      task = undefined;
    },
    setPictureInPictureEnabled(isEnabled) {
      backgroundCallModule
        ?.setPictureInPictureEnabled(isEnabled)
        .catch(logFailure);
    },
    subscribeToPictureInPicture(listener) {
      const subscription = backgroundCallModule?.addListener(
        "onPictureInPictureChange",
        ({ isActive }) => listener(isActive),
      );
      return () => subscription?.remove();
    },
  };
}
