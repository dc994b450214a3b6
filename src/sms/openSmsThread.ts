import { router } from "expo-router";

/** The path omits the plus sign of the E.164 `phone`, which URL decoding can turn into a space. */
export function openSmsThread(
  phone: string,
  method: "navigate" | "replace" = "navigate",
): void {
  router[method](`/sms/${phone.slice(1)}`);
}
