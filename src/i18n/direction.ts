import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import { LANGUAGES, type Direction } from "./languages";
import { useLanguage } from "./languageStore";

const REQUESTED_DIRECTION_KEY = "requestedDirection";
const LETTER_PATTERN = /\p{L}/u;
const RTL_LETTER_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function useDirection(): Direction {
  return LANGUAGES[useLanguage()].direction;
}

/** Returns the direction of the first letter of `text`, or null if it has no letter. */
export function getTextDirection(text: string): Direction | null {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  if (firstLetter === undefined) {
    return null;
  }
  return RTL_LETTER_PATTERN.test(firstLetter) ? "rtl" : "ltr";
}

/** Keeps a phone number, PIN or handle in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Keeps a name or title of either direction from reordering the sentence around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** React Native reads the layout direction only at start, so a change reloads the app. */
export async function applyLayoutDirection(
  direction: Direction,
): Promise<void> {
  const isRtl = direction === "rtl";
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);

  // One reload per change: a platform that ignores forceRTL must not cause a reload loop.
  const previousDirection = await AsyncStorage.getItem(REQUESTED_DIRECTION_KEY);
  await AsyncStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
  if (
    I18nManager.getConstants().isRTL !== isRtl &&
    previousDirection !== direction
  ) {
    await reloadAppAsync(`Layout direction changed to ${direction}`);
  }
}
