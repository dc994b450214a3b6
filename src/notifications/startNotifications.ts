import { i18n } from "../i18n/i18n";
import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import { NOTIFICATION_CATEGORIES } from "./preferenceStore";
import { presentNotification } from "./presentNotification";
import { startCallNotifications } from "./startCallNotifications";
import { startMessageNotifications } from "./startMessageNotifications";
import { startPushRegistration } from "./startPushRegistration";

export function startNotifications(services: Services): () => void {
  return combineCleanups([
    startCategoryNaming(services),
    startMessageNotifications(services),
    startCallNotifications(services),
    services.pushGateway.onMessage(
      (notification) => void presentNotification(services, notification),
    ),
    startPushRegistration(services),
  ]);
}

function startCategoryNaming({ pushGateway }: Services): () => void {
  function nameCategories() {
    for (const category of NOTIFICATION_CATEGORIES) {
      void pushGateway.setCategoryName(
        category,
        i18n.t(`categories.${category}`, { ns: "notifications" }),
      );
    }
  }

  nameCategories();
  i18n.on("languageChanged", nameCategories);
  return () => i18n.off("languageChanged", nameCategories);
}
