import { useEffect, useMemo, useState } from "react";

import { showErrorToast } from "../connection/showErrorToast";
import { useLanguage } from "../i18n/languageStore";
import { useServices } from "../services/useServices";
import { loadKeywords } from "./loadKeywords";
import { type KeywordEntry, searchEmojis } from "./searchEmojis";

/** Returns null while `searchText` is blank or the keywords are loading. */
export function useEmojiSearch(searchText: string): string[] | null {
  const { files } = useServices();
  const language = useLanguage();
  // Not a query, because the query cache is saved to the database.
  const [entries, setEntries] = useState<KeywordEntry[]>();

  useEffect(() => {
    loadKeywords(files, language).then(setEntries, showErrorToast);
  }, [files, language]);

  return useMemo(
    () =>
      entries && searchText.trim() ? searchEmojis(entries, searchText) : null,
    [entries, searchText],
  );
}
