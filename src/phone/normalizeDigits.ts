const NON_ASCII_DIGIT_PATTERN = /(?![0-9])\p{Nd}/gu;
const DIGIT_PATTERN = /\p{Nd}/u;

/** Replaces the decimal digits of every script with ASCII digits. Other characters are unchanged. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) =>
    String(getDigitValue(digit)),
  );
}

/** Unicode encodes each script's digits as a run from 0 to 9, and some runs are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}
