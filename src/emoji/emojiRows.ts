import { splitIntoRows } from "../ui/splitIntoRows";
import { EMOJI_CATEGORIES, type EmojiCategoryId } from "./emojiCategories";

type TitleKey = EmojiCategoryId | "recent";

export type EmojiRow = {
  /** The tab that the row belongs to. Search results have none. */
  categoryId?: EmojiCategoryId;
} & (
  { type: "heading"; titleKey: TitleKey } | { type: "emojis"; emojis: string[] }
);

export function buildEmojiRows(
  emojis: string[],
  columnCount: number,
): EmojiRow[] {
  return splitIntoRows(emojis, columnCount).map((rowEmojis) => ({
    type: "emojis",
    emojis: rowEmojis,
  }));
}

/** Lists every category under its heading. `recentEmojis` open the first tab. */
export function buildCategoryRows(
  recentEmojis: string[],
  columnCount: number,
): EmojiRow[] {
  const buildSection = (titleKey: TitleKey, emojis: string[]): EmojiRow[] =>
    emojis.length > 0
      ? [{ type: "heading", titleKey }, ...buildEmojiRows(emojis, columnCount)]
      : [];

  return EMOJI_CATEGORIES.flatMap(({ id, emojis }, index) =>
    [
      ...buildSection("recent", index === 0 ? recentEmojis : []),
      ...buildSection(id, emojis),
    ].map((row) => ({ ...row, categoryId: id })),
  );
}
