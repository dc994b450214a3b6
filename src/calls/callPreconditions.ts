import { useConnectionStore } from "../api/connectionStore";
import { i18n } from "../i18n/i18n";
import type { Permissions } from "../services/Permissions";
import type { Services } from "../services/Services";
import { requestConfirmation } from "../ui/overlays/dialogStore";
import { showToast } from "../ui/overlays/toastStore";

/** Returns whether access is granted, and offers the settings when it is not. */
export async function requestCallPermission(
  permissions: Permissions,
  name: "microphone" | "camera",
): Promise<boolean> {
  if ((await permissions.request(name)) === "granted") {
    return true;
  }
  const shouldOpenSettings = await requestConfirmation({
    title: i18n.t(`permissions.${name}.title`, { ns: "calls" }),
    message: i18n.t(`permissions.${name}.message`, { ns: "calls" }),
    confirmLabel: i18n.t("openSettings"),
  });
  if (shouldOpenSettings) await permissions.openSettings();
  return false;
}

/** Returns whether a call can start, and tells the user why when it cannot. */
export async function checkCallPreconditions(
  { permissions, callAudio }: Services,
  { isVideo }: { isVideo: boolean },
): Promise<boolean> {
  if (useConnectionStore.getState().isOffline) {
    showToast({ message: i18n.t("offline", { ns: "calls" }), kind: "error" });
    return false;
  }
  const isGranted =
    (await requestCallPermission(permissions, "microphone")) &&
    (!isVideo || (await requestCallPermission(permissions, "camera")));
  if (isGranted) await callAudio.requestHeadsetAccess();
  return isGranted;
}
