import { ArchiveIcon } from "phosphor-react-native/src/icons/Archive";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { BoxArrowUpIcon } from "phosphor-react-native/src/icons/BoxArrowUp";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import { PushPinSlashIcon } from "phosphor-react-native/src/icons/PushPinSlash";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";

import { showErrorToast } from "../../connection/showErrorToast";
import { i18n } from "../../i18n/i18n";
import { requestConfirmation } from "../../ui/overlays/dialogStore";
import type { SwipeAction } from "../../ui/swipe/SwipeActions";
import {
  deleteConversation,
  markConversationRead,
  updateConversationSettings,
} from "../data/actions";
import type { Conversation, ConversationSettings } from "../data/types";

const t = i18n.getFixedT(null, "chats");

export function saveSettings(
  conversationId: string,
  settings: Partial<ConversationSettings>,
): void {
  updateConversationSettings(conversationId, settings).catch(showErrorToast);
}

export function togglePin({ id, pinnedAt }: Conversation): void {
  saveSettings(id, { pinnedAt: pinnedAt ? null : new Date().toISOString() });
}

/** The actions behind each edge of a row. The long-press menu lists both sets. */
export function getConversationActions(conversation: Conversation): {
  startActions: SwipeAction[];
  endActions: SwipeAction[];
} {
  const { id, pinnedAt, muted, archived, unreadCount } = conversation;

  const readAction: SwipeAction = {
    label: t("actions.markRead"),
    icon: CheckCircleIcon,
    hue: "success",
    onPress: () => markConversationRead(id),
  };
  const pinAction: SwipeAction = {
    label: t(pinnedAt ? "actions.unpin" : "actions.pin"),
    icon: pinnedAt ? PushPinSlashIcon : PushPinIcon,
    hue: "accent",
    onPress: () => togglePin(conversation),
  };
  const muteAction: SwipeAction = {
    label: t(muted ? "actions.unmute" : "actions.mute"),
    icon: muted ? BellIcon : BellSlashIcon,
    hue: "warning",
    onPress: () => saveSettings(id, { muted: !muted }),
  };
  const archiveAction: SwipeAction = {
    label: t(archived ? "actions.unarchive" : "actions.archive"),
    icon: archived ? BoxArrowUpIcon : ArchiveIcon,
    hue: "accent",
    onPress: () => saveSettings(id, { archived: !archived, pinnedAt: null }),
  };
  const deleteAction: SwipeAction = {
    label: t("actions.delete"),
    icon: TrashIcon,
    hue: "danger",
    onPress: () => void confirmDeletion(conversation).catch(showErrorToast),
  };

  return {
    startActions: [
      ...(archived ? [] : [pinAction]),
      ...(unreadCount > 0 ? [readAction] : []),
    ],
    endActions: [muteAction, archiveAction, deleteAction],
  };
}

export async function confirmDeletion({
  id,
  type,
  isReadOnly,
}: Conversation): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: t("deletion.title"),
    message: t(
      type === "group" && !isReadOnly
        ? "deletion.groupMessage"
        : "deletion.message",
    ),
    confirmLabel: t("actions.delete"),
    isDestructive: true,
  });
  if (isConfirmed) {
    await deleteConversation(id);
  }
  return isConfirmed;
}
