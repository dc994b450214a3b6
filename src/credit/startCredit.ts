import { subscribeToConnect } from "../api/connectionStore";
import { subscribeToEvent } from "../api/socket";
import { i18n } from "../i18n/i18n";
import { subscribeToForeground } from "../services/AppLifecycle";
import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import { showToast } from "../ui/overlays/toastStore";
import { closeBuyCredit } from "./purchase/buyCreditStore";
import { restorePurchases, submitPurchase } from "./purchase/purchases";
import { applyBalance } from "./useCredit";

/** The purchase stays unfinished in the store, and the next connection or foreground submits it again. */
const ignoreFailure = () => undefined;

/** The session task that keeps the balance current and submits every paid purchase to the server. */
export function startCredit({ billing, appLifecycle }: Services): () => void {
  const resubmitPurchases = () =>
    void restorePurchases(billing).catch(ignoreFailure);

  return combineCleanups([
    subscribeToEvent("balance:update", applyBalance),
    subscribeToConnect(resubmitPurchases),
    subscribeToForeground(appLifecycle, resubmitPurchases),
    billing.subscribe((purchase) => {
      submitPurchase(billing, purchase).then(announceCredit, ignoreFailure);
    }),
    closeBuyCredit,
  ]);
}

function announceCredit(): void {
  showToast({
    message: i18n.t("buy.creditAdded", { ns: "credit" }),
    kind: "success",
  });
}
