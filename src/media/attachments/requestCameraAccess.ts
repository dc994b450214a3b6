import { i18n } from "../../i18n/i18n";
import type { Permissions } from "../../services/Permissions";
import { requestConfirmation } from "../../ui/overlays/dialogStore";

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
    if ((await permissions.request(name)) !== "granted") {
      await offerSettings(permissions, name);
      return false;
    }
  }
  return true;
}

async function offerSettings(
  permissions: Permissions,
  name: "camera" | "microphone",
): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t(`permissions.${name}.title`, { ns: "media" }),
    message: i18n.t(`permissions.${name}.message`, { ns: "media" }),
    confirmLabel: i18n.t("openSettings"),
  });
  if (isConfirmed) {
    await permissions.openSettings();
  }
}
