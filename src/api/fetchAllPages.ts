export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export type FetchPage<Item> = (
  cursor: string | undefined,
) => Promise<Page<Item>>;

/** For a short list that the app sorts or searches as a whole. */
export async function fetchAllPages<Item>(
  fetchPage: FetchPage<Item>,
  maxItemCount = Infinity,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < maxItemCount);
  return items;
}
