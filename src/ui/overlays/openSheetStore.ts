import { create } from "zustand";

export const useOpenSheetCount = create<number>(() => 0);

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}
