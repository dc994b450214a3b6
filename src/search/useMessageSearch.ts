import { useEffect, useState } from "react";

import {
  applyLatestProfiles,
  subscribeToProfiles,
} from "../conversations/data/profiles";
import { subscribeToMessages } from "../messages/data/messageEvents";
import { searchMessages } from "../messages/data/messageTable";
import type { ServerMessage } from "../messages/data/types";
import { combineCleanups } from "../services/combineCleanups";
import type { LoadState } from "../sync/LoadState";
import { logUnexpectedError } from "../sync/logUnexpectedError";
import { getSyncContext } from "../sync/syncContext";
import { getSearchTerms } from "./searchTerms";

export const SEARCH_PAGE_SIZE = 50;
const DEBOUNCE_MS = 150;

interface SearchResult {
  /** The text that `messages` match, which lags the input while the user types. */
  searchText: string;
  messages: ServerMessage[];
  loadState: LoadState;
}

interface MessageSearch extends SearchResult {
  loadNextPage: () => void;
  retrySearch: () => void;
}

/** Searches the stored messages, newest first, and again whenever a result or a profile changes. */
export function useMessageSearch(searchText: string): MessageSearch {
  const [request, setRequest] = useState({
    searchText,
    limit: SEARCH_PAGE_SIZE,
  });
  const [result, setResult] = useState<SearchResult>({
    searchText,
    messages: [],
    loadState: "loading",
  });
  if (request.searchText !== searchText) {
    setRequest({ searchText, limit: SEARCH_PAGE_SIZE });
  }

  useEffect(() => {
    // Transactions finish in call order, so an earlier result cannot replace a later one.
    const timer = setTimeout(
      () => void runSearch(request.searchText, request.limit).then(setResult),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [request]);

  useEffect(() => {
    const resultIds = new Set(result.messages.map((message) => message.id));
    const repeatSearch = () =>
      setRequest((currentRequest) => ({ ...currentRequest }));
    return combineCleanups([
      subscribeToProfiles(repeatSearch),
      subscribeToMessages((changedMessages) => {
        if (changedMessages.some((message) => resultIds.has(message.id))) {
          repeatSearch();
        }
      }),
    ]);
  }, [result]);

  return {
    ...result,
    loadNextPage: () => {
      if (result.messages.length === request.limit) {
        setRequest({ searchText, limit: request.limit + SEARCH_PAGE_SIZE });
      }
    },
    retrySearch: () => setRequest({ ...request }),
  };
}

async function runSearch(
  searchText: string,
  limit: number,
): Promise<SearchResult> {
  try {
    const messages = await getSyncContext().database.runTransaction(
      (transaction) =>
        searchMessages(transaction, getSearchTerms(searchText), limit),
    );
    return {
      searchText,
      messages: messages.map(applyLatestProfiles),
      loadState: "ready",
    };
  } catch (error) {
    logUnexpectedError(error);
    return { searchText, messages: [], loadState: "error" };
  }
}
