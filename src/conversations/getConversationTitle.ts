import { i18n } from "../i18n/i18n";
import type { Conversation } from "./data/types";

export function getConversationTitle({ title, peer }: Conversation): string {
  return (
    title ??
    peer?.displayName ??
    i18n.t("deletedAccount", { ns: "conversations" })
  );
}
