import { i18n } from "../../i18n/i18n";
import type { Permissions } from "../../services/Permissions";
import { requestConfirmation } from "../../ui/overlays/dialogStore";

/** Resolves with whether the permission is granted, and offers the settings if it is not. */
export async function requestMicrophone(
  permissions: Permissions,
): Promise<boolean> {
  // On Android a request pauses the activity, and so cancels the touch, even if it is already granted.
  if (
    (await permissions.get("microphone")) === "granted" ||
    (await permissions.request("microphone")) === "granted"
  ) {
    return true;
  }
  const shouldOpenSettings = await requestConfirmation({
    title: i18n.t("permission.title", { ns: "voiceNotes" }),
    message: i18n.t("permission.message", { ns: "voiceNotes" }),
    confirmLabel: i18n.t("openSettings"),
  });
  if (shouldOpenSettings) {
    await permissions.openSettings();
  }
  return false;
}
