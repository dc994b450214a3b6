import { storeBillingModule } from "../../../modules/store-billing";
import type { Billing } from "../Billing";

export const nativeBilling: Billing = {
  listPacks: (packIds) => storeBillingModule.listProducts(packIds),
  purchase: (packId, userId) =>
    storeBillingModule.purchaseProduct(packId, userId),
  finishPurchase: ({ transactionId }) =>
    storeBillingModule.finishPurchase(transactionId),
  restore: () => storeBillingModule.listUnfinishedPurchases(),
  subscribe(listener) {
    const subscription = storeBillingModule.addListener("onPurchase", listener);
    return () => subscription.remove();
  },
};
