import { useTranslation } from "react-i18next";

import type { Conversation } from "./data/types";
import { useTypingUsers } from "./data/typing";
import { getShortName } from "./getShortName";

/** Null while nobody is typing. */
export function useTypingLabel({ id, type }: Conversation): string | null {
  const { t } = useTranslation("chats");
  const [firstUser, secondUser] = useTypingUsers(id);
  if (!firstUser) {
    return null;
  }
  if (type === "private") {
    return t("typing.peer");
  }
  return secondUser
    ? t("typing.several")
    : t("typing.member", { name: getShortName(firstUser) });
}
