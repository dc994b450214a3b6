import { router } from "expo-router";

/** The path omits the plus sign of the E.164 `phone`, which URL decoding can turn into a space. */
export function openSmsThread(phone: string): void {
  router.navigate(`/sms/${phone.slice(1)}`);
}
