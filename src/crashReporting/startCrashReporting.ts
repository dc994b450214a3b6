import Constants from "expo-constants";

import { redactError } from "./redactError";

/** Sends unhandled errors to Crashlytics. Does nothing in a build without Firebase's configuration. */
export async function startCrashReporting(): Promise<void> {
  if (!Constants.expoConfig?.extra?.hasFirebase) {
    return;
  }
  // Imported here, because the package needs native modules that other builds do not link.
  const { getCrashlytics } = await import("@react-native-firebase/crashlytics");
  // Creating the instance installs its global error handler.
  getCrashlytics();
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportError(redactError(error), isFatal),
  );
}
