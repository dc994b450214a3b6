import { i18n } from "../i18n/i18n";
import type { PermissionName, Permissions } from "../services/Permissions";
import { requestConfirmation } from "../ui/overlays/dialogStore";

/** Resolves with whether the permission is granted. A denial shows `explanation` and offers the settings. */
export async function ensurePermission(
  permissions: Permissions,
  name: PermissionName,
  explanation: { title: string; message: string },
): Promise<boolean> {
  // On Android a request pauses the activity, and so cancels a touch, even if it is already granted.
  if (
    (await permissions.get(name)) === "granted" ||
    (await permissions.request(name)) === "granted"
  ) {
    return true;
  }
  if (
    await requestConfirmation({
      ...explanation,
      confirmLabel: i18n.t("openSettings"),
    })
  ) {
    await permissions.openSettings();
  }
  return false;
}
