/**
 * Copies each `_other` text to a missing `_one`. Some engines select "one" in Vietnamese and
 * Traditional Chinese, which have no singular, and i18next would then show English.
 */
export function addSingularForms(
  texts: object,
): Record<string, string | object> {
  const result: Record<string, string | object> = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === "string" ? value : addSingularForms(value);
    if (key.endsWith("_other")) {
      result[key.replace(/other$/, "one")] ??= value;
    }
  }
  return result;
}
