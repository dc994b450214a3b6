import { create } from "zustand";

import type { StorePack } from "../../src/services/Billing";

export type PaymentOutcome =
  "approved" | "declined" | "delayed" | "unreported" | "canceled";

export interface PaymentRequest {
  pack: StorePack;
  onComplete: (outcome: PaymentOutcome) => void;
}

export const usePaymentSheetStore = create<{ request: PaymentRequest | null }>(
  () => ({ request: null }),
);

/** Shows the fake payment sheet, and resolves with the developer's choice. */
export function requestPayment(pack: StorePack): Promise<PaymentOutcome> {
  return new Promise((resolve) => {
    function onComplete(outcome: PaymentOutcome) {
      usePaymentSheetStore.setState({ request: null });
      resolve(outcome);
    }
    usePaymentSheetStore.setState({ request: { pack, onComplete } });
  });
}
