import { useTranslation } from "react-i18next";

import { hasStatusIcon } from "../../messages/bubble/MessageMetadata";
import type { Message, MessageStatus } from "../../messages/data/types";
import {
  getMessageIcon,
  getMessagePreview,
} from "../../messages/getMessagePreview";
import type { IconComponent } from "../../ui/Icon";
import type { Tone } from "../../ui/theme/tones";
import { useDraftPreview } from "../data/drafts";
import type { Conversation } from "../data/types";
import { useTypingLabel } from "../useTypingLabel";
import { getSenderPrefix } from "./getSenderPrefix";

export interface Preview {
  text: string;
  tone: Tone;
  status?: MessageStatus;
  prefix?: string;
  prefixTone?: Tone;
  icon?: IconComponent;
}

/** The second line of a row: who is typing, or else the draft, or else the last message. */
export function usePreview(conversation: Conversation): Preview {
  const { t } = useTranslation("chats");
  const typingLabel = useTypingLabel(conversation);
  const draft = useDraftPreview(conversation.id);
  const { lastMessage, unreadCount } = conversation;

  if (typingLabel) {
    return { text: typingLabel, tone: "accent" };
  }
  if (draft && unreadCount === 0) {
    return {
      prefix: t("preview.draftPrefix"),
      prefixTone: "danger",
      text: draft,
      tone: "muted",
    };
  }
  return lastMessage
    ? describeMessage(conversation, lastMessage)
    : { text: "", tone: "muted" };
}

function describeMessage(
  { type, unreadCount }: Conversation,
  message: Message,
): Preview {
  const { kind, isOutgoing } = message;
  const preview: Preview = {
    text: getMessagePreview(message),
    icon: getMessageIcon(message),
    tone: unreadCount > 0 ? "default" : "muted",
  };
  if (kind === "system" || kind === "call") {
    const isMissedCall = !isOutgoing && message.call?.outcome === "missed";
    return isMissedCall ? { ...preview, tone: "danger" } : preview;
  }
  return {
    ...preview,
    status: hasStatusIcon(message) ? message.status : undefined,
    prefix:
      type === "group" && !isOutgoing ? getSenderPrefix(message) : undefined,
  };
}
