import type {
  Billing,
  PurchaseResult,
  StorePurchase,
} from "../../services/Billing";

/** A store in which every payment succeeds, unless a test changes the `purchase` mock. */
export function createFakeBilling() {
  const unfinishedPurchases = new Set<StorePurchase>();
  const listeners = new Set<(purchase: StorePurchase) => void>();

  /** Records a payment without telling the app. */
  function addPaidPurchase(receipt: string): StorePurchase {
    const purchase = {
      store: "app_store",
      receipt,
      transactionId: receipt,
    } as const;
    unfinishedPurchases.add(purchase);
    return purchase;
  }

  const billing = {
    listPacks: jest.fn(async (packIds: string[]) =>
      packIds.map((id) => ({
        id,
        displayPrice: `€${Number(id.replace(/\D/g, "")) / 100}`,
      })),
    ),
    purchase: jest.fn(async (packId: string): Promise<PurchaseResult> => ({
      status: "purchased",
      purchase: addPaidPurchase(packId),
    })),
    finishPurchase: async (purchase) =>
      void unfinishedPurchases.delete(purchase),
    restore: async () => [...unfinishedPurchases],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  } satisfies Billing;

  function completePendingPurchase(receipt: string): void {
    const purchase = addPaidPurchase(receipt);
    listeners.forEach((listener) => listener(purchase));
  }

  return { ...billing, addPaidPurchase, completePendingPurchase };
}
