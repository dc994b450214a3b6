import { create } from "zustand";

import { i18n } from "../../i18n/i18n";
import { requestConfirmation } from "../../ui/overlays/dialogStore";

interface BuyCreditState {
  isOpen: boolean;
  /** The number that the user is trying to reach, for the packs' estimates. */
  destinationPhone?: string;
}

export const useBuyCreditStore = create<BuyCreditState>(() => ({
  isOpen: false,
}));

/** The sheet opens over the current screen, which keeps its number or draft. */
export function openBuyCredit(): void {
  useBuyCreditStore.setState({ isOpen: true, destinationPhone: undefined });
}

export function closeBuyCredit(): void {
  useBuyCreditStore.setState({ isOpen: false });
}

/** Says that the balance is too low, with `message` giving the price, and offers Buy credit. */
export async function promptForCredit(
  message: string,
  destinationPhone: string,
): Promise<void> {
  const t = i18n.getFixedT(null, "credit");
  const isConfirmed = await requestConfirmation({
    title: t("insufficientTitle"),
    message,
    confirmLabel: t("buy.title"),
    isPaid: true,
  });
  if (isConfirmed) {
    useBuyCreditStore.setState({ isOpen: true, destinationPhone });
  }
}
