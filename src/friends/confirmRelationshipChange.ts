import { i18n } from "../i18n/i18n";
import { requestConfirmation } from "../ui/overlays/dialogStore";

export function confirmRelationshipChange(
  action: "removeFriend" | "block",
  displayName: string,
): Promise<boolean> {
  const t = i18n.getFixedT(null, "friends");
  return requestConfirmation({
    title: t(`${action}.title`, { name: displayName }),
    message: t(`${action}.message`),
    confirmLabel: t(`${action}.confirm`),
    isDestructive: true,
  });
}
