import { getErrorMessage } from "../api/getErrorMessage";
import { showToast } from "../ui/overlays/toastStore";

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), kind: "error" });
}
