/** Groups the cells of a grid. Flex rows mirror in a right-to-left layout, and headings fit between them. */
export function splitIntoRows<Item>(
  items: readonly Item[],
  columnCount: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / columnCount) },
    (_row, rowIndex) =>
      items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
