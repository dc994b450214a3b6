import { create } from "zustand";

import { i18n } from "../../i18n/i18n";
import { requestConfirmation } from "../../ui/overlays/dialogStore";

export const useBuyCreditStore = create(() => ({ isOpen: false }));

/** The sheet opens over the current screen, which keeps its number or draft. */
export function openBuyCredit(): void {
  useBuyCreditStore.setState({ isOpen: true });
}

export function closeBuyCredit(): void {
  useBuyCreditStore.setState({ isOpen: false });
}

/** Says that the balance is too low, with `message` giving the price, and offers Buy credit. */
export async function promptForCredit(message: string): Promise<void> {
  const t = i18n.getFixedT(null, "credit");
  const isConfirmed = await requestConfirmation({
    title: t("insufficientTitle"),
    message,
    confirmLabel: t("buy.title"),
    isPaid: true,
  });
  if (isConfirmed) {
    openBuyCredit();
  }
}
