import type { Conversation } from "../conversations/data/types";
import {
  countCodePoints,
  hasVisibleCharacter,
  normalizeText,
} from "../i18n/userInput";

export const MAX_MEMBER_COUNT = 256;
export const MAX_TITLE_LENGTH = 80;

export type TitleError = "missing" | "tooLong";

export function validateGroupTitle(title: string): TitleError | null {
  if (!hasVisibleCharacter(title)) {
    return "missing";
  }
  return countCodePoints(normalizeText(title)) > MAX_TITLE_LENGTH
    ? "tooLong"
    : null;
}

export function canManageGroup({ role, isReadOnly }: Conversation): boolean {
  return role === "admin" && !isReadOnly;
}
