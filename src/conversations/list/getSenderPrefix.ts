import { i18n } from "../../i18n/i18n";
import type { Message } from "../../messages/data/types";
import { getShortName } from "../getShortName";

export function getSenderPrefix({
  sender,
  isOutgoing,
}: Pick<Message, "sender" | "isOutgoing">): string {
  return isOutgoing
    ? i18n.t("preview.ownPrefix", { ns: "chats" })
    : i18n.t("preview.senderPrefix", {
        ns: "chats",
        name: getShortName(sender),
      });
}
