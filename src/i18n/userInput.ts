// These match the server's rules, so that a form refuses text before it is sent.

const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

export function normalizeText(text: string): string {
  return text.normalize("NFC").trim();
}

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER_PATTERN.test(text);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
