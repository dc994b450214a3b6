import { getDisplayName } from "../../friends/getDisplayName";
import { i18n } from "../../i18n/i18n";
import type { Message } from "../../messages/data/types";

/** Uses the first word of the name, which leaves room for the message. */
export function getSenderPrefix({
  sender,
  isOutgoing,
}: Pick<Message, "sender" | "isOutgoing">): string {
  return isOutgoing
    ? i18n.t("preview.ownPrefix", { ns: "chats" })
    : i18n.t("preview.senderPrefix", {
        ns: "chats",
        name: sender.displayName.split(" ")[0] || getDisplayName(sender),
      });
}
