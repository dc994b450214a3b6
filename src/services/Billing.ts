import type { Schemas } from "../api/types";

export interface StorePack {
  id: string;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

export type StorePurchase = Schemas["PurchaseRequest"] & {
  transactionId: string;
};

export type PurchaseResult =
  | { status: "purchased"; purchase: StorePurchase }
  | { status: "canceled" | "pending" };

/** The app store's billing. A pack's id is its product id in the store. */
export interface Billing {
  /** Omits packs that the store does not sell. */
  listPacks(packIds: string[]): Promise<StorePack[]>;
  /** Shows the store's payment sheet. Rejects if the payment fails. */
  purchase(packId: string, userId: string): Promise<PurchaseResult>;
  /** Call it only after the server has recorded the purchase: the store then forgets it. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Returns the purchases that are paid but not finished. */
  restore(): Promise<StorePurchase[]>;
  /** Reports purchases that complete outside `purchase`. Returns the unsubscribe function. */
  subscribe(listener: (purchase: StorePurchase) => void): () => void;
}
