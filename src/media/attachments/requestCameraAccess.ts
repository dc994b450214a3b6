import { i18n } from "../../i18n/i18n";
import { ensurePermission } from "../../permissions/ensurePermission";
import type { Permissions } from "../../services/Permissions";

const PERMISSION_NAMES_BY_KIND = {
  image: ["camera"],
  video: ["camera", "microphone"],
} as const;

/** Resolves with whether the capture may start. A denial gets a dialog that offers the settings. */
export async function requestCameraAccess(
  permissions: Permissions,
  kind: "image" | "video",
): Promise<boolean> {
  for (const name of PERMISSION_NAMES_BY_KIND[kind]) {
    const isGranted = await ensurePermission(permissions, name, {
      title: i18n.t(`permissions.${name}.title`, { ns: "media" }),
      message: i18n.t(`permissions.${name}.message`, { ns: "media" }),
    });
    if (!isGranted) {
      return false;
    }
  }
  return true;
}
