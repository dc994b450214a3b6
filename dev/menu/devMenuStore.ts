import { create } from "zustand";

export const useDevMenuStore = create(() => ({ isOpen: false }));

export function openDevMenu(): void {
  useDevMenuStore.setState({ isOpen: true });
}

export function closeDevMenu(): void {
  useDevMenuStore.setState({ isOpen: false });
}
