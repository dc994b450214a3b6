import { modelName, osName, osVersion } from "expo-device";
import { Platform } from "react-native";

import { getRetryAfterSeconds, hasErrorCode } from "../api/ApiError";
import { requestApi } from "../api/client";
import { startSession } from "../auth/session";
import { getLanguage } from "../i18n/languageStore";
import type { Services } from "../services/Services";
import { resetSignInState, useSignInStore } from "./signInStore";

/** Has a code sent to `phone`. It also succeeds if the server sent one moments ago. */
export async function requestCode(phone: string): Promise<void> {
  let resendAfterSeconds: number;
  try {
    ({ resendAfterSeconds } = await requestApi("post", "/auth/code", {
      body: { phone, language: getLanguage() },
    }));
  } catch (error) {
    if (!hasErrorCode(error, "code_already_sent")) {
      recordLockout(phone, error);
      throw error;
    }
    resendAfterSeconds = getRetryAfterSeconds(error);
  }
  useSignInStore.setState({
    codeRequest: { phone, resendAtMs: Date.now() + resendAfterSeconds * 1000 },
  });
}

/** Starts a session at the language step. */
export async function verifyCode(
  services: Services,
  phone: string,
  code: string,
): Promise<void> {
  try {
    const { token, user } = await requestApi("post", "/auth/verify", {
      body: { phone, code, language: getLanguage(), ...getDeviceNames() },
    });
    await startSession(services, { token, user, onboardingStep: "language" });
  } catch (error) {
    recordLockout(phone, error);
    throw error;
  }
  resetSignInState();
}

function recordLockout(phone: string, error: unknown): void {
  if (hasErrorCode(error, "sign_in_locked")) {
    useSignInStore.setState({
      lockout: {
        phone,
        endsAtMs: Date.now() + getRetryAfterSeconds(error) * 1000,
      },
    });
  }
}

/** Identifies this device on the Devices screen. */
function getDeviceNames() {
  // On some Android builds, osName is a build fingerprint.
  const systemName = Platform.OS === "android" ? "Android" : osName;
  return {
    deviceName: modelName || null,
    systemName: [systemName, osVersion].join(" ").trim() || null,
  };
}
