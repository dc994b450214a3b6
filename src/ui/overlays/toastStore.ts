import { create } from "zustand";

export type ToastKind = "info" | "success" | "error";

interface Toast {
  message: string;
  kind: ToastKind;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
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
