import { hasErrorCode } from "../api/ApiError";
import { getErrorMessage } from "../api/getErrorMessage";

/** Explains why Linnet cannot reach a number. Returns null for an error that a retry may resolve. */
export function getRefusalMessage(quoteError: Error | null): string | null {
  const isRefusal = hasErrorCode(
    quoteError,
    "emergency_number",
    "invalid_phone",
    "premium_number",
    "rate_unavailable",
  );
  return isRefusal ? getErrorMessage(quoteError) : null;
}
