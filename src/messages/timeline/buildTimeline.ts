import dayjs from "dayjs";

import type { Message } from "../data/types";

const MAX_GROUP_INTERVAL_MS = 5 * 60 * 1000;

export type TimelineItem = { key: string } & (
  | { type: "date"; timestamp: string }
  | { type: "unread" }
  | { type: "system"; message: Message }
  | {
      type: "message";
      message: Message;
      isFirstInGroup: boolean;
      isLastInGroup: boolean;
    }
);

interface TimelineOptions {
  hasOlder?: boolean;
  firstUnreadSequence?: number | null;
  /** The messages that have been the oldest loaded one. Each keeps starting a group. */
  pageStartIds?: readonly string[];
}

function isSameDay(first: Message, second: Message): boolean {
  return dayjs(first.createdAt).isSame(second.createdAt, "day");
}

function isSameGroup(first: Message, second: Message): boolean {
  const intervalMs = Math.abs(
    Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return (
    first.senderId === second.senderId &&
    first.kind !== "system" &&
    second.kind !== "system" &&
    intervalMs <= MAX_GROUP_INTERVAL_MS
  );
}

/**
 * Adds separators and grouping to `messages`, which are ordered oldest first.
 * Prepending a page changes no existing item, so the list can hold its scroll position:
 * the first message has no date separator while `hasOlder` is true, and keeps its sender's name.
 */
export function buildTimeline(
  messages: readonly Message[],
  {
    hasOlder = false,
    firstUnreadSequence = null,
    pageStartIds = [],
  }: TimelineOptions = {},
): TimelineItem[] {
  const items: TimelineItem[] = [];
  const isFirstUnread = ({ sequence }: Message) =>
    sequence !== null && sequence === firstUnreadSequence;
  let isFirstOfDay = !hasOlder;
  let isAfterGroupEnd = true;

  messages.forEach((message, index) => {
    const { id: key } = message;
    const nextMessage = messages[index + 1];
    const isLastOfDay = !nextMessage || !isSameDay(message, nextMessage);
    const isLastInGroup =
      isLastOfDay ||
      isFirstUnread(nextMessage) ||
      !isSameGroup(message, nextMessage);
    const isFirstInGroup = isAfterGroupEnd || pageStartIds.includes(key);

    if (isFirstOfDay) {
      items.push({
        type: "date",
        key: `date:${key}`,
        timestamp: message.createdAt,
      });
    }
    if (isFirstUnread(message)) {
      items.push({ type: "unread", key: "unread" });
    }
    items.push(
      message.kind === "system"
        ? { type: "system", key, message }
        : { type: "message", key, message, isFirstInGroup, isLastInGroup },
    );
    isFirstOfDay = isLastOfDay;
    isAfterGroupEnd = isLastInGroup;
  });
  return items;
}
