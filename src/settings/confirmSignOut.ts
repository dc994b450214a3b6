import { signOut } from "../auth/signOut";
import { i18n } from "../i18n/i18n";
import type { Services } from "../services/Services";
import { requestConfirmation } from "../ui/overlays/dialogStore";

const t = i18n.getFixedT(null, "settings");

export async function confirmSignOut(services: Services): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: t("signOut.title"),
    message: t("signOut.message"),
    confirmLabel: t("signOut.action"),
    isDestructive: true,
  });
  if (isConfirmed) {
    await signOut(services);
  }
}
