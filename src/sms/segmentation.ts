/** Counts SMS segments with the alphabets of 3GPP TS 23.038, exactly as the server charges them. */

export const MAX_SEGMENT_COUNT = 10;

const GSM_BASIC_CHARACTERS = new Set(
  "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?" +
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà",
);
const GSM_EXTENSION_CHARACTERS = new Set("\f^{}\\[~]|€");

/** In septets for GSM-7 and UTF-16 code units for UCS-2. A multipart segment also carries a header. */
const SEGMENT_CAPACITIES = {
  "GSM-7": { single: 160, multipart: 153 },
  "UCS-2": { single: 70, multipart: 67 },
};

export interface SmsMeasurement {
  encoding: keyof typeof SEGMENT_CAPACITIES;
  unitCount: number;
  segmentCount: number;
  /** The room in the last segment. */
  remainingUnitCount: number;
}

/** Returns the text as the server stores and counts it. */
export function normalizeSmsBody(text: string): string {
  return text.trim().normalize("NFC");
}

export function findNonGsmCharacter(text: string): string | undefined {
  return [...text].find(
    (character) =>
      !GSM_BASIC_CHARACTERS.has(character) &&
      !GSM_EXTENSION_CHARACTERS.has(character),
  );
}

export function findExtensionCharacter(text: string): string | undefined {
  return [...text].find((character) => GSM_EXTENSION_CHARACTERS.has(character));
}

function countSeptets(character: string): number {
  return GSM_EXTENSION_CHARACTERS.has(character) ? 2 : 1;
}

export function measureSms(body: string): SmsMeasurement {
  const encoding = findNonGsmCharacter(body) ? "UCS-2" : "GSM-7";
  const { single, multipart } = SEGMENT_CAPACITIES[encoding];
  const characterSizes = Array.from(body, (character) =>
    encoding === "GSM-7" ? countSeptets(character) : character.length,
  );
  const unitCount = characterSizes.reduce((sum, size) => sum + size, 0);
  const capacity = unitCount <= single ? single : multipart;

  // A surrogate pair or an escape sequence is never split between segments.
  let segmentCount = 1;
  let remainingUnitCount = capacity;
  for (const size of characterSizes) {
    if (size > remainingUnitCount) {
      segmentCount++;
      remainingUnitCount = capacity;
    }
    remainingUnitCount -= size;
  }
  return { encoding, unitCount, segmentCount, remainingUnitCount };
}
