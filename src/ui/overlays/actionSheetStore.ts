import { create } from "zustand";

import type { IconComponent } from "../Icon";

export interface SheetAction {
  label: string;
  icon?: IconComponent;
  /** Says whether the action is free or costs credit. */
  iconHue?: "accent" | "paid";
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetOptions {
  title?: string;
  actions: readonly SheetAction[];
}

interface ActionSheetState {
  isOpen: boolean;
  /** Kept after closing, so that the content stays during the exit animation. */
  options: ActionSheetOptions;
}

export const useActionSheetStore = create<ActionSheetState>(() => ({
  isOpen: false,
  options: { actions: [] },
}));

export function showActionSheet(options: ActionSheetOptions): void {
  useActionSheetStore.setState({ isOpen: true, options });
}

export function closeActionSheet(): void {
  useActionSheetStore.setState({ isOpen: false });
}
