import { create } from "zustand";

export type ToastKind = "info" | "success" | "error";

interface Toast {
  message: string;
  kind: ToastKind;
}

interface ToastState {
  toast: Toast | null;
  /** The distance between the screen header and the toast. */
  topOffset: number;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  topOffset: 0,
}));

/** Shows `message` at the top of the screen, replacing the current toast. */
export function showToast({
  message,
  kind = "info",
}: {
  message: string;
  kind?: ToastKind;
}): void {
  useToastStore.setState({ toast: { message, kind } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
