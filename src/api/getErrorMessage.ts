import { i18n } from "../i18n/i18n";
import { ApiError } from "./ApiError";

/** Translates any thrown value. A code that this app version lacks gets the generic text. */
export function getErrorMessage(error: unknown): string {
  const genericMessage = i18n.t("internal_error", { ns: "errors" });
  return error instanceof ApiError
    ? i18n.t(error.code, { ns: "errors", defaultValue: genericMessage })
    : genericMessage;
}
