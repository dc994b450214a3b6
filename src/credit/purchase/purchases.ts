import { hasErrorCode } from "../../api/ApiError";
import { requestApi } from "../../api/client";
import { getSession } from "../../auth/sessionStore";
import type { Billing, StorePurchase } from "../../services/Billing";
import { applyBalance } from "../useCredit";

/** `unconfirmed`: the store took the payment, but the server has not credited it yet. */
export type PurchaseOutcome =
  "credited" | "canceled" | "failed" | "pending" | "unconfirmed";

/** Sends a receipt to the server, which credits it at most once, and only then finishes the purchase. */
export async function submitPurchase(
  billing: Billing,
  purchase: StorePurchase,
): Promise<void> {
  const { store, receipt } = purchase;
  try {
    applyBalance(
      await requestApi("post", "/purchases", { body: { store, receipt } }),
    );
  } catch (error) {
    if (hasErrorCode(error, "purchase_refunded")) {
      await billing.finishPurchase(purchase);
    }
    throw error;
  }
  await billing.finishPurchase(purchase);
}

/** Rejects only if the server refuses the receipt. */
export async function buyPack(
  billing: Billing,
  packId: string,
): Promise<PurchaseOutcome> {
  const result = await billing
    .purchase(packId, getSession().user.id)
    .catch(() => ({ status: "failed" as const }));
  if (result.status !== "purchased") {
    return result.status;
  }

  try {
    await submitPurchase(billing, result.purchase);
    return "credited";
  } catch (error) {
    if (
      hasErrorCode(
        error,
        "invalid_receipt",
        "purchase_refunded",
        "purchase_user_mismatch",
      )
    ) {
      throw error;
    }
    return hasErrorCode(error, "purchase_pending") ? "pending" : "unconfirmed";
  }
}

/** Submits every unfinished purchase, and returns their count. A refused one does not stop the others. */
export async function restorePurchases(billing: Billing): Promise<number> {
  const purchases = await billing.restore();
  await Promise.all(
    purchases.map((purchase) => submitPurchase(billing, purchase)),
  );
  return purchases.length;
}
