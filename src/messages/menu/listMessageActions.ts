import type { Message } from "../data/types";

const EDIT_WINDOW_MS = 24 * 60 * 60 * 1000;

export type MessageAction =
  | "reply"
  | "copy"
  | "edit"
  | "forward"
  | "reactions"
  | "readBy"
  | "report"
  | "delete";

interface MemberAccess {
  isGroup: boolean;
  isAdmin: boolean;
  isReadOnly: boolean;
  isPeerBlocked: boolean;
}

/** Whether a user wrote the message, the server has it, and it is not deleted. */
function hasSentContent({ sequence, deletedForAll, kind }: Message): boolean {
  return (
    sequence !== null && !deletedForAll && kind !== "system" && kind !== "call"
  );
}

function isEditableBySender({ isOutgoing, createdAt }: Message): boolean {
  return isOutgoing && Date.now() - Date.parse(createdAt) < EDIT_WINDOW_MS;
}

/** Whether the server accepts a report or a deletion of `message` from the user. */
function canModerate(message: Message, { isReadOnly }: MemberAccess): boolean {
  return !isReadOnly && hasSentContent(message);
}

/** Returns whether the user may reply or react to `message`. */
export function canRespond(message: Message, access: MemberAccess): boolean {
  return !access.isPeerBlocked && canModerate(message, access);
}

export function canDeleteForAll(
  message: Message,
  access: MemberAccess,
): boolean {
  return (
    canModerate(message, access) &&
    (isEditableBySender(message) || (access.isGroup && access.isAdmin))
  );
}

/** Returns the actions that apply to `message`, in menu order. */
export function listMessageActions(
  message: Message,
  access: MemberAccess,
): MessageAction[] {
  const isRespondable = canRespond(message, access);
  const hasBody = Boolean(message.body);
  const conditions: [MessageAction, boolean][] = [
    ["reply", isRespondable],
    ["copy", hasBody],
    [
      "edit",
      isRespondable &&
        hasBody &&
        !message.isForwarded &&
        isEditableBySender(message),
    ],
    // A voice note has no media until its effect is applied.
    ["forward", hasSentContent(message) && (hasBody || message.media !== null)],
    [
      "reactions",
      isRespondable && access.isGroup && message.reactions.length > 0,
    ],
    ["readBy", isRespondable && access.isGroup && message.isOutgoing],
    ["report", canModerate(message, access) && !message.isOutgoing],
    // A message that is being sent may already have reached the server.
    ["delete", message.status !== "sending"],
  ];
  return conditions
    .filter(([, isAvailable]) => isAvailable)
    .map(([action]) => action);
}
