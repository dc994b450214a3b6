import { useSessionStore } from "../auth/sessionStore";
import { getDisplayName } from "../friends/getDisplayName";
import { isolateText } from "../i18n/direction";
import { i18n } from "../i18n/i18n";
import type { Message } from "./data/types";

const MAX_LISTED_NAME_COUNT = 3;

type SystemEvent = NonNullable<Message["systemEvent"]>;

function formatNames(users: SystemEvent["users"]): string {
  const t = i18n.getFixedT(null, "messages");
  const names = users
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((user) => isolateText(getDisplayName(user)))
    .join(t("system.nameSeparator"));
  const remainingCount = users.length - MAX_LISTED_NAME_COUNT;
  return remainingCount > 0
    ? t("system.namesAndMore", { names, remainingCount })
    : names;
}

/** Languages inflect the verb for "you", so each such sentence has its own i18next context. */
function getSentenceContext(
  { users }: SystemEvent,
  actorId: string,
): "byYou" | "toYou" | undefined {
  const userId = useSessionStore.getState().session?.user.id;
  if (users.some((user) => user.id === userId)) {
    return "toYou";
  }
  return actorId === userId ? "byYou" : undefined;
}

/** Describes a change to a group in the reader's language. */
export function describeSystemEvent(
  event: SystemEvent,
  actor: Message["sender"],
): string {
  return i18n.t(`system.${event.type}`, {
    ns: "messages",
    // An event type that this version of the app does not know.
    defaultValue: i18n.t("system.unknown", { ns: "messages" }),
    context: getSentenceContext(event, actor.id),
    actor: isolateText(getDisplayName(actor)),
    names: formatNames(event.users),
    title: isolateText(event.title ?? ""),
  });
}
