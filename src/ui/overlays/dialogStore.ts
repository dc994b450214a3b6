import { create } from "zustand";

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The action costs or buys credit. */
  isPaid?: boolean;
}

interface DialogState {
  /** Kept after closing, so that the content stays during the exit animation. */
  options: ConfirmationOptions | null;
  /** Set while the dialog is open. */
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const useDialogStore = create<DialogState>(() => ({
  options: null,
  resolve: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useDialogStore.getState().resolve?.(isConfirmed);
  useDialogStore.setState({ resolve: null });
}

/** Resolves with false when the dialog is canceled, dismissed or replaced by another. */
export function requestConfirmation(
  options: ConfirmationOptions,
): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useDialogStore.setState({ options, resolve });
  });
}
