import type { UserProfile } from "./types";

export function canContactUser({ relationship }: UserProfile): boolean {
  return relationship !== "self" && relationship !== "blocked";
}
