import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { httpClient, requestApi } from "../../src/api/client";
import type { Schemas } from "../../src/api/types";
import { getSession } from "../../src/auth/sessionStore";
import { formatCents } from "../../src/i18n/formatting";
import type {
  Billing,
  StorePack,
  StorePurchase,
} from "../../src/services/Billing";
import { requestPayment } from "./paymentSheetStore";

const PENDING_DURATION_MS = 10_000;

/** Like a real store's, this list survives a restart of the app. */
const unfinishedStore = createStore<{ purchases: StorePurchase[] }>()(
  persist(() => ({ purchases: [] as StorePurchase[] }), {
    name: "fakeBilling",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
const listeners = new Set<(purchase: StorePurchase) => void>();

async function listPacks(packIds: string[]): Promise<StorePack[]> {
  const { items } = await requestApi("get", "/credit/packs");
  return items
    .filter(({ id }) => packIds.includes(id))
    .map(({ id, priceCents }) => ({
      id,
      displayPrice: formatCents(priceCents),
    }));
}

async function createPurchase(packId: string): Promise<StorePurchase> {
  const response = await httpClient.post<Schemas["PurchaseRequest"]>(
    "/dev/receipts",
    { packId },
    {
      headers: { Authorization: `Bearer ${getSession().token}` },
      validateStatus: (status) => status < 400,
    },
  );
  return { ...response.data, transactionId: randomUUID() };
}

function markPaid(purchase: StorePurchase): void {
  unfinishedStore.setState(({ purchases }) => ({
    purchases: [...purchases, purchase],
  }));
}

export const fakeBilling: Billing = {
  listPacks,

  async purchase(packId) {
    const [pack] = await listPacks([packId]);
    const outcome = pack ? await requestPayment(pack) : "declined";
    if (outcome === "canceled") {
      return { status: "canceled" };
    }
    if (outcome === "declined") {
      throw new Error(`The payment for packId=${packId} was declined`);
    }

    const purchase = await createPurchase(packId);
    if (outcome === "delayed") {
      setTimeout(() => {
        markPaid(purchase);
        listeners.forEach((listener) => listener(purchase));
      }, PENDING_DURATION_MS);
      return { status: "pending" };
    }
    markPaid(purchase);
    return outcome === "approved"
      ? { status: "purchased", purchase }
      : { status: "pending" };
  },

  async finishPurchase({ transactionId }) {
    unfinishedStore.setState(({ purchases }) => ({
      purchases: purchases.filter(
        (item) => item.transactionId !== transactionId,
      ),
    }));
  },

  restore: async () => unfinishedStore.getState().purchases,

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
