import { getLanguage } from "../i18n/languageStore";
import type { PublicUser } from "./types";

export function sortUsersByName(users: PublicUser[]): PublicUser[] {
  const collator = new Intl.Collator(getLanguage());
  return [...users].sort((first, second) =>
    collator.compare(first.displayName, second.displayName),
  );
}
