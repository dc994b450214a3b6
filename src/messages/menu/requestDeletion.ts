import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";

import { i18n } from "../../i18n/i18n";
import { showActionSheet } from "../../ui/overlays/actionSheetStore";
import { requestConfirmation } from "../../ui/overlays/dialogStore";
import { deleteMessage, discardMessage } from "../data/actions";
import type { Message } from "../data/types";
import { showErrorToast } from "../../connection/showErrorToast";

const SCOPE_ICONS = { me: TrashIcon, all: UsersIcon };

/** Asks for whom to delete a sent message. */
export function requestDeletion(
  message: Message,
  canDeleteForAll: boolean,
): void {
  const t = i18n.getFixedT(null, "messages");
  const scopes = canDeleteForAll ? (["me", "all"] as const) : (["me"] as const);
  showActionSheet({
    title: t("deletion.title"),
    actions: scopes.map((scope) => ({
      label: t(`deletion.${scope}`),
      icon: SCOPE_ICONS[scope],
      isDestructive: true,
      onPress: () => void deleteMessage(message, scope).catch(showErrorToast),
    })),
  });
}

/** Asks before deleting a message that failed to send. */
export async function requestDiscard(message: Message): Promise<void> {
  const t = i18n.getFixedT(null, "messages");
  const isConfirmed = await requestConfirmation({
    title: t("deletion.title"),
    message: t("failure.deleteMessage"),
    confirmLabel: t("actions.delete"),
    isDestructive: true,
  });
  if (isConfirmed) {
    discardMessage(message.id);
  }
}
