import { i18n } from "../../i18n/i18n";
import type { Message } from "../../messages/data/types";

type CallMessage = Partial<Pick<Message, "call" | "isOutgoing">>;

export function isMissedCallMessage({
  call,
  isOutgoing,
}: CallMessage): boolean {
  return call?.outcome === "missed" && !isOutgoing;
}

export function describeCallMessage(message: CallMessage): string {
  const kind = message.call?.isVideo ? "app_video" : "app_voice";
  const prefix = isMissedCallMessage(message) ? "missed" : "start";
  return i18n.t(`${prefix}.${kind}`, { ns: "calls" });
}
