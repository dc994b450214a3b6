import { Share } from "react-native";

import { showErrorToast } from "../connection/showErrorToast";

/** Opens the system share sheet. */
export function shareText(message: string): void {
  Share.share({ message }).catch(showErrorToast);
}
