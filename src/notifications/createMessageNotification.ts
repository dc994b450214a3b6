import { getSession } from "../auth/sessionStore";
import {
  type ConversationRecord,
  getSettings,
} from "../conversations/data/conversationRecord";
import { i18n } from "../i18n/i18n";
import type { ServerMessage } from "../messages/data/types";
import { getMessagePreview } from "../messages/getMessagePreview";
import { hasMention } from "../messages/text/parseTextSegments";
import type { AppNotification } from "../services/PushGateway";
import { usePreferenceStore } from "./preferenceStore";

const t = i18n.getFixedT(null, "notifications");

export function getConversationPath(conversationId: string): string {
  return `/conversations/${conversationId}`;
}

/** Null for a message that should not alert. `record` is absent for a new conversation. */
export function createMessageNotification(
  message: ServerMessage,
  record: ConversationRecord | undefined,
): AppNotification | null {
  const { user } = getSession();
  const isUnread =
    message.countsAsUnread &&
    message.senderId !== user.id &&
    message.sequence > (record?.lastReadSequence ?? 0);
  const groupTitle = record?.snapshot.title;
  const isMentioned =
    Boolean(groupTitle) && hasMention(message.body ?? "", user.handle);
  const settings = record && getSettings(record);
  const isSilenced = settings?.muted || settings?.archived;
  if (!isUnread || (isSilenced && !isMentioned)) {
    return null;
  }

  const path = getConversationPath(message.conversationId);
  const name = message.sender.displayName;
  if (message.kind === "call") {
    return {
      path,
      category: "calls",
      title: name,
      body: getMessagePreview(message),
    };
  }
  const text = usePreferenceStore.getState().showsPreviews
    ? getMessagePreview(message)
    : t("newMessage");
  if (groupTitle) {
    const body = t(isMentioned ? "mention" : "groupMessage", { name, text });
    return { path, category: "groups", title: groupTitle, body };
  }
  return { path, category: "messages", title: name, body: text };
}
