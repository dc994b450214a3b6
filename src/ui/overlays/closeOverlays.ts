import { closeActionSheet } from "./actionSheetStore";
import { resolveConfirmation } from "./dialogStore";

/** Cancels the dialog and the action sheet, which outlive the screen that opened them. */
export function closeOverlays(): void {
  closeActionSheet();
  resolveConfirmation(false);
}
