/** Returns, for example, "Mobile · 12 min · $0.24", without the absent details. */
export function joinDetails(
  details: (string | false | null | undefined)[],
): string {
  return details.filter(Boolean).join(" · ");
}
