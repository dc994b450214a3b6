import { create } from "zustand";

import { i18n } from "../../i18n/i18n";
import { requestConfirmation } from "../../ui/overlays/dialogStore";

interface BuyCreditState {
  isOpen: boolean;
  /** The number that the user is trying to reach, for the packs' estimates. */
  destinationPhone?: string;
  /** The credit that was bought since the sheet opened. */
  addedCents: number | null;
}

export const useBuyCreditStore = create<BuyCreditState>(() => ({
  isOpen: false,
  addedCents: null,
}));

function showPacks(destinationPhone?: string): void {
  useBuyCreditStore.setState({
    isOpen: true,
    destinationPhone,
    addedCents: null,
  });
}

/** The sheet opens over the current screen, which keeps its number or draft. */
export function openBuyCredit(): void {
  showPacks();
}

export function showPurchaseResult(addedCents: number): void {
  useBuyCreditStore.setState({ addedCents });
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
    showPacks(destinationPhone);
  }
}
