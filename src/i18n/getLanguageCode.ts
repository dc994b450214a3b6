import "./polyfills";

/** Reduces a device's BCP 47 tag to the app's code. Chinese keeps its script, which a region can imply. */
export function getLanguageCode(languageTag: string): string {
  const [language = ""] = languageTag.split("-");
  return language === "zh"
    ? `zh-${new Intl.Locale(languageTag).maximize().script}`
    : language;
}
