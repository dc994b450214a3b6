import type { Media } from "./types";

/** Returns width divided by height, or 1 when a picker did not report them. */
export function getAspectRatio({ width, height }: Media): number {
  return width && height ? width / height : 1;
}
