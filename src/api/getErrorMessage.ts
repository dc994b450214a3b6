import { i18n } from "../i18n/i18n";
import { ApiError } from "./ApiError";

/** Translates any thrown value. A code that this app version lacks gets the generic text. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.code : "internal_error";
  return i18n.t([code, "internal_error"], { ns: "errors" });
}
