import type { ReactElement } from "react";

import { RequestErrorState } from "./RequestErrorState";

interface QueryPlaceholderProps {
  error: Error | null;
  onRetry: () => unknown;
  skeleton: ReactElement;
}

/** Stands in for a query that has no data: its error with Retry, or else `skeleton`. */
export function QueryPlaceholder({
  error,
  onRetry,
  skeleton,
}: QueryPlaceholderProps) {
  return error ? (
    <RequestErrorState error={error} onRetry={() => void onRetry()} />
  ) : (
    skeleton
  );
}
