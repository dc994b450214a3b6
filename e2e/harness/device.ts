import type { BrowserContext, Page } from "@playwright/test";

import type { DevSettings } from "../../dev/devSettingsStore";
import type { OnboardingStep } from "../../src/auth/sessionStore";
import { type Language, LANGUAGES } from "../../src/i18n/languages";
import type { Session } from "./api";

const PHONE_SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface DeviceState {
  /** Omit it for a fresh install. */
  session?: Session;
  onboardingStep?: OnboardingStep;
  language: Language;
  devSettings?: Partial<DevSettings>;
  /** Further AsyncStorage entries. */
  storage?: Record<string, string>;
}

function serializeStore(state: object): string {
  return JSON.stringify({ state, version: 0 });
}

/** Builds what the app would have stored on a device in this state. */
export function createStorageState({
  session,
  onboardingStep = null,
  language,
  devSettings,
  storage,
}: DeviceState) {
  const entries = {
    language: serializeStore({ language }),
    requestedDirection: LANGUAGES[language].direction,
    devSettings: serializeStore({ isToolbarHidden: true, ...devSettings }),
    ...(session && {
      token: session.token,
      account: JSON.stringify({ user: session.user, onboardingStep }),
    }),
    ...storage,
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({
    name,
    value,
  }));
  return {
    cookies: [],
    origins: [{ origin: process.env.E2E_PREVIEW_URL, localStorage }],
  };
}

export async function createPhonePage(context: BrowserContext): Promise<Page> {
  const page = await context.newPage();
  const devToolsSession = await context.newCDPSession(page);
  await devToolsSession.send("Emulation.setSafeAreaInsetsOverride", {
    insets: PHONE_SAFE_AREA_INSETS,
  });
  return page;
}
