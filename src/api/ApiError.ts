import type { Schemas } from "./types";

/**
 * The server's error codes, and two that the app raises itself: `offline` when the server
 * did not respond, and `canceled` when the caller or the end of the session aborted a request.
 */
export type ApiErrorCode = Schemas["ErrorCode"] | "offline" | "canceled";

interface ErrorDetails {
  status?: number;
  retryAfterSeconds?: number | null;
  maxSizeBytes?: number | null;
}

/** The failure of an HTTP request or a socket event. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly retryAfterSeconds?: number | null;
  readonly maxSizeBytes?: number | null;

  constructor(code: ApiErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = details.status;
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.maxSizeBytes = details.maxSizeBytes;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns the wait that the server requires before a retry, or 0. */
export function getRetryAfterSeconds(error: unknown): number {
  return error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
}

export function isErrorResponse(
  body: unknown,
): body is Schemas["ErrorResponse"] {
  return hasProperty(body, "error") && hasProperty(body.error, "code");
}

function hasProperty<Key extends string>(
  value: unknown,
  key: Key,
): value is Record<Key, unknown> {
  return typeof value === "object" && value !== null && key in value;
}
