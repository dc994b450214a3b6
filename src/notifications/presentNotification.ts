import type { AppNotification } from "../services/PushGateway";
import type { Services } from "../services/Services";
import { usePreferenceStore } from "./preferenceStore";

let currentPath: string | null = null;

export function setCurrentPath(path: string | null): void {
  currentPath = path;
}

/** Shows `notification`, unless the user has turned it off or is looking at its screen. */
export async function presentNotification(
  { pushGateway, permissions, appLifecycle }: Services,
  notification: AppNotification,
): Promise<void> {
  const isOnScreen =
    appLifecycle.isForeground() && notification.path === currentPath;
  const { disabledCategories } = usePreferenceStore.getState();
  if (isOnScreen || disabledCategories.includes(notification.category)) {
    return;
  }
  if ((await permissions.get("notifications")) === "granted") {
    await pushGateway.showNotification(notification);
  }
}
