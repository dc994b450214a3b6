export type Typeface = "atkinson" | "vazirmatn" | "system";

const TYPEFACE_BY_LANGUAGE: Record<string, Typeface> = {
  en: "atkinson",
  es: "atkinson",
  fr: "atkinson",
  id: "atkinson",
  pt: "atkinson",
  ar: "vazirmatn",
  fa: "vazirmatn",
};

// Punctuation, symbols and emoji: a fallback font for these never splits a word.
const NEUTRAL_CHARACTERS =
  /[\s\u2000-\u2bff\u{1f000}-\u{1faff}\u{e0020}-\u{e007f}]|\ufe0e|\ufe0f/gu;

// Both ranges come from the character maps of the font files.
const ATKINSON_COVERAGE =
  /^[ -\u0107\u010a-\u0113\u0116-\u011b\u011e-\u0123\u0126\u0127\u012a\u012b\u012e-\u0133\u0136\u0137\u0139-\u013e\u0141-\u0148\u0150-\u0155\u0158-\u015b\u015e-\u0165\u016a\u016b\u016e-\u017e\u0218-\u021b]*$/;
const VAZIRMATN_COVERAGE =
  /^[ -\u017f\u0218-\u021b\u060c\u061b\u061f\u0621-\u063a\u0640-\u0658\u0660-\u0671\u0679\u067e\u0686\u0688\u0691\u0698\u06a4\u06a9-\u06ad\u06af\u06ba\u06be\u06c0-\u06c3\u06c6-\u06d0\u06d2-\u06d5\u06f0-\u06f9\ufdf2\ufdfc]*$/;

export function getInterfaceTypeface(language: string): Typeface {
  return TYPEFACE_BY_LANGUAGE[language] ?? "system";
}

/** Returns one typeface that covers every letter of `content`, preferring `interfaceTypeface`. */
export function getContentTypeface(
  content: string,
  interfaceTypeface: Typeface,
): Typeface {
  if (interfaceTypeface === "system") {
    return "system";
  }
  const letters = content.replace(NEUTRAL_CHARACTERS, "");
  if (interfaceTypeface === "atkinson" && ATKINSON_COVERAGE.test(letters)) {
    return "atkinson";
  }
  return VAZIRMATN_COVERAGE.test(letters) ? "vazirmatn" : "system";
}
