import {
  type CountryCode,
  findPhoneNumbersInText,
} from "libphonenumber-js/max";
import { find as findLinks } from "linkifyjs";

export interface TextSegment {
  type: "plain" | "link" | "phone" | "mention";
  start: number;
  end: number;
  /** The URL, E.164 number or handle. Empty for plain text. */
  target: string;
}

const ALLOWED_URL_PATTERN = /^(https?|mailto):/i;
const MENTION_PATTERN = /(?<![\w@])@(\w{3,32})\b/g;

export function hasMention(text: string, handle: string): boolean {
  return Array.from(text.matchAll(MENTION_PATTERN)).some(
    (match) => match[1]?.toLowerCase() === handle,
  );
}

function findEntities(text: string, region: CountryCode): TextSegment[] {
  const links = findLinks(text, { defaultProtocol: "https" })
    .filter(({ href }) => ALLOWED_URL_PATTERN.test(href))
    .map(({ start, end, href }): TextSegment => ({
      type: "link",
      start,
      end,
      target: href,
    }));
  const phones = findPhoneNumbersInText(text, region).map(
    ({ startsAt, endsAt, number }): TextSegment => ({
      type: "phone",
      start: startsAt,
      end: endsAt,
      target: number.number,
    }),
  );
  const mentions = Array.from(
    text.matchAll(MENTION_PATTERN),
    (match): TextSegment => ({
      type: "mention",
      start: match.index,
      end: match.index + match[0].length,
      target: match[0].slice(1).toLowerCase(),
    }),
  );
  return [...links, ...phones, ...mentions].sort(
    (first, second) => first.start - second.start,
  );
}

/** Splits `text` into consecutive segments. `region` resolves phone numbers without a country code. */
export function parseTextSegments(
  text: string,
  region: CountryCode,
): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const entity of findEntities(text, region)) {
    // An entity inside another, such as digits in a URL, is skipped.
    if (entity.start >= offset) {
      segments.push(
        { type: "plain", start: offset, end: entity.start, target: "" },
        entity,
      );
      offset = entity.end;
    }
  }
  segments.push({ type: "plain", start: offset, end: text.length, target: "" });
  return segments.filter(({ start, end }) => start < end);
}
