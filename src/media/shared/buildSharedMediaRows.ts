import { formatMonth } from "../../i18n/formatting";
import { splitIntoRows } from "../../ui/splitIntoRows";
import type { MediaItem } from "../MediaItem";

export type SharedMediaRow = { key: string } & (
  { type: "heading"; title: string } | { type: "items"; items: MediaItem[] }
);

/** Groups `items` under a heading for each month of the user's calendar. */
export function buildSharedMediaRows(
  items: MediaItem[],
  columnCount: number,
): SharedMediaRow[] {
  const itemsByMonth = new Map<string, MediaItem[]>();
  for (const item of items) {
    const month = formatMonth(item.createdAt);
    const monthItems = itemsByMonth.get(month) ?? [];
    monthItems.push(item);
    itemsByMonth.set(month, monthItems);
  }
  return [...itemsByMonth].flatMap(([month, monthItems]): SharedMediaRow[] => [
    { key: month, type: "heading", title: month },
    ...splitIntoRows(monthItems, columnCount).map((rowItems, rowIndex) => ({
      key: `${month}:${rowIndex}`,
      type: "items" as const,
      items: rowItems,
    })),
  ]);
}
