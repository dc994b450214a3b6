import { router } from "expo-router";

import { setDialString } from "./keypadStore";

/** Shows the Keypad with `phone` and its rate. It does not dial. */
export function openKeypad(phone = ""): void {
  setDialString(phone);
  // Navigating from a pushed screen would put a second copy of the tabs on the stack.
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate("/calls?segment=keypad");
}
