import { useConnectionStore } from "../api/connectionStore";
import { i18n } from "../i18n/i18n";
import type { Permissions } from "../services/Permissions";
import { requestConfirmation } from "../ui/overlays/dialogStore";
import { showToast } from "../ui/overlays/toastStore";

/** Returns whether a call can start, and tells the user why when it cannot. */
export async function checkCallPreconditions(
  permissions: Permissions,
): Promise<boolean> {
  if (useConnectionStore.getState().isOffline) {
    showToast({ message: i18n.t("offline", { ns: "calls" }), kind: "error" });
    return false;
  }
  if ((await permissions.request("microphone")) === "granted") {
    return true;
  }
  const shouldOpenSettings = await requestConfirmation({
    title: i18n.t("permissions.microphone.title", { ns: "calls" }),
    message: i18n.t("permissions.microphone.message", { ns: "calls" }),
    confirmLabel: i18n.t("openSettings"),
  });
  if (shouldOpenSettings) await permissions.openSettings();
  return false;
}
