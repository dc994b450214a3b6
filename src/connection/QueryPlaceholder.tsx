import type { ReactElement } from "react";

import { getErrorMessage } from "../api/getErrorMessage";
import { ErrorState } from "../ui/states/ErrorState";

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
    <ErrorState
      message={getErrorMessage(error)}
      onRetry={() => void onRetry()}
    />
  ) : (
    skeleton
  );
}
