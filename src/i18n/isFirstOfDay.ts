import dayjs from "dayjs";

/** Returns whether a list needs a date label before `item`, by the viewer's local day. */
export function isFirstOfDay(
  item: { createdAt: string },
  previousItem: { createdAt: string } | undefined,
): boolean {
  return (
    !previousItem ||
    !dayjs(item.createdAt).isSame(previousItem.createdAt, "day")
  );
}
