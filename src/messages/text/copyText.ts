import { setStringAsync } from "expo-clipboard";

import { i18n } from "../../i18n/i18n";
import { showToast } from "../../ui/overlays/toastStore";

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: i18n.t("copied"), kind: "success" });
}
