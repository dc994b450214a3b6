import {
  type Browser,
  type BrowserContext,
  expect,
  type Page,
  test as baseTest,
} from "@playwright/test";
import { createInstance, type TFunction } from "i18next";

import { type Language, LANGUAGES } from "../../src/i18n/languages";
import { disconnectSockets } from "./api";
import { captureScreen, type Variant } from "./captureScreen";
import {
  createPhonePage,
  createStorageState,
  type DeviceState,
} from "./device";

interface OpenAppOptions extends Partial<DeviceState> {
  path?: string;
  /** Replaces the shared browser, for a test that needs its own launch arguments. */
  browser?: Browser;
  /** Runs before the app loads, to add routes or init scripts. */
  preparePage?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  language: Language;
  variants: Variant[];
  /** Translates `namespace:key` into the language of the run. */
  t: TFunction;
  /** Opens the app on a new device, which is a browser context of its own. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
  /** Saves screenshots/<name>-<theme>-<language>-<width>[-font<scale>].png for each variant of the run. */
  captureScreen: (page: Page, name: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  language: ["en", { option: true }],
  variants: [[], { option: true }],

  async t({ language }, provideFixture) {
    await provideFixture(
      await createInstance().init({
        lng: LANGUAGES[language].defaultLocale,
        fallbackLng: language,
        defaultNS: "common",
        resources: { [language]: LANGUAGES[language].resources },
        interpolation: { escapeValue: false },
      }),
    );
  },

  async openApp({ browser: sharedBrowser, language }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provideFixture(
      async ({
        path = "/",
        browser = sharedBrowser,
        preparePage,
        ...deviceState
      } = {}) => {
        const context = await browser.newContext({
          baseURL: process.env.E2E_PREVIEW_URL,
          reducedMotion: "reduce",
          storageState: createStorageState({ language, ...deviceState }),
        });
        contexts.push(context);
        const page = await createPhonePage(context);
        page.on("pageerror", (error) => uncaughtErrors.push(error.stack));
        await preparePage?.(page);
        await page.goto(path);
        return page;
      },
    );

    disconnectSockets();
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, "uncaught errors in the app").toEqual([]);
  },

  async captureScreen({ variants }, provideFixture) {
    await provideFixture((page, name) => captureScreen(page, name, variants));
  },
});
