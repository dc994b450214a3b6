export interface AvatarColors {
  /** The face. */
  light: string;
  /** The avatar's background, and the center of a call tile. */
  base: string;
  /** The edge of a call tile. */
  dark: string;
}

export const AVATAR_PALETTE = [
  { light: "#fbb6ce", base: "#be185d", dark: "#560b2a" },
  { light: "#7eead4", base: "#0f766e", dark: "#073532" },
  { light: "#fed7aa", base: "#b8520a", dark: "#532505" },
  { light: "#a5e0fc", base: "#0369a1", dark: "#012f48" },
  { light: "#c3c1ff", base: "#4338ca", dark: "#1e195b" },
  { light: "#d9f99d", base: "#4d7c0f", dark: "#233807" },
  { light: "#f0c4fd", base: "#9333b8", dark: "#421753" },
  { light: "#fde68a", base: "#a16207", dark: "#482c03" },
] as const satisfies AvatarColors[];

const HASH_MODULUS = 1_000_003;

/** Returns the same colors for `userId` on every device. */
export function getAvatarColors(userId: string): AvatarColors {
  let hash = 0;
  for (const character of userId) {
    hash = (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS;
  }
  return AVATAR_PALETTE[hash % AVATAR_PALETTE.length] ?? AVATAR_PALETTE[0];
}

/** Ids that produce a face of the named color, for illustrations. */
export const ILLUSTRATION_SEEDS = {
  teal: "linnet-0",
  orange: "linnet-1",
  blue: "linnet-2",
  pink: "linnet-7",
} as const;
