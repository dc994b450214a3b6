import { setReaction } from "../data/actions";
import type { Message } from "../data/types";
import { showErrorToast } from "../../connection/showErrorToast";

export function getUserReaction(
  message: Message,
  userId: string,
): string | undefined {
  return message.reactions.find(({ userIds }) => userIds.includes(userId))
    ?.emoji;
}

/** A user has one reaction to a message: another emoji replaces it, and the same one removes it. */
export function toggleReaction(
  message: Message,
  userId: string,
  emoji: string,
): void {
  setReaction(
    message,
    getUserReaction(message, userId) === emoji ? null : emoji,
  ).catch(showErrorToast);
}
