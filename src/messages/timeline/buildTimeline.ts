import dayjs from "dayjs";

import type { Message } from "../data/types";

const MAX_GROUP_INTERVAL_MS = 5 * 60 * 1000;

export type TimelineItem =
  | { type: "date"; key: string; timestamp: string }
  | { type: "message"; key: string; message: Message; isLastInGroup: boolean };

function isSameDay(first: Message, second: Message): boolean {
  return dayjs(first.createdAt).isSame(second.createdAt, "day");
}

function isSameGroup(first: Message, second: Message): boolean {
  const intervalMs = Math.abs(
    Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return (
    first.senderId === second.senderId && intervalMs <= MAX_GROUP_INTERVAL_MS
  );
}

/**
 * Adds date separators and grouping to `messages`, which are ordered oldest first.
 * Prepending a page changes no existing item, so the list can hold its scroll position: grouping
 * depends only on the next message, and the first has no separator while `hasOlder` is true.
 */
export function buildTimeline(
  messages: readonly Message[],
  hasOlder: boolean,
): TimelineItem[] {
  const items: TimelineItem[] = [];
  let isFirstOfDay = !hasOlder;

  messages.forEach((message, index) => {
    const nextMessage = messages[index + 1];
    const isLastOfDay = !nextMessage || !isSameDay(message, nextMessage);
    if (isFirstOfDay) {
      items.push({
        type: "date",
        key: `date:${message.id}`,
        timestamp: message.createdAt,
      });
    }
    items.push({
      type: "message",
      key: message.id,
      message,
      isLastInGroup: isLastOfDay || !isSameGroup(message, nextMessage),
    });
    isFirstOfDay = isLastOfDay;
  });
  return items;
}
