import { i18n } from "../i18n/i18n";
import { ApiError } from "./ApiError";

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const BYTES_PER_MEGABYTE = 1024 ** 2;

const t = i18n.getFixedT(null, "errors");

/** Rounds up, so that an attempt at the stated time succeeds. */
function getRateLimitMessage(retryAfterSeconds: number): string {
  if (retryAfterSeconds < SECONDS_PER_MINUTE) {
    return t("retryAfter.seconds", { count: retryAfterSeconds });
  }
  return retryAfterSeconds < SECONDS_PER_HOUR
    ? t("retryAfter.minutes", {
        count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE),
      })
    : t("retryAfter.hours", {
        count: Math.ceil(retryAfterSeconds / SECONDS_PER_HOUR),
      });
}

/** Translates any thrown value. A code that this app version lacks gets the generic text. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t("internal_error");
  }
  if (error.code === "rate_limited" && error.retryAfterSeconds) {
    return getRateLimitMessage(error.retryAfterSeconds);
  }
  if (error.code === "payload_too_large" && error.maxSizeBytes) {
    return t("sizeLimit", {
      megabyteCount: Math.round(error.maxSizeBytes / BYTES_PER_MEGABYTE),
    });
  }
  return t([error.code, "internal_error"]);
}
