import { useConnectionStore } from "../api/connectionStore";
import { i18n } from "../i18n/i18n";
import { ensurePermission } from "../permissions/ensurePermission";
import type { Permissions } from "../services/Permissions";
import type { Services } from "../services/Services";
import { showToast } from "../ui/overlays/toastStore";

/** Returns whether access is granted, and offers the settings when it is not. */
export function requestCallPermission(
  permissions: Permissions,
  name: "microphone" | "camera",
): Promise<boolean> {
  return ensurePermission(permissions, name, {
    title: i18n.t(`permissions.${name}.title`, { ns: "calls" }),
    message: i18n.t(`permissions.${name}.message`, { ns: "calls" }),
  });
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
