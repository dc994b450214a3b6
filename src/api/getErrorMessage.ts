import { t } from "i18next";

import { ApiError } from "./ApiError";

/** Translates any thrown value. A code that this app version lacks gets the generic text. */
export function getErrorMessage(error: unknown): string {
  const genericMessage = t("internal_error", { ns: "errors" });
  return error instanceof ApiError
    ? t(error.code, { ns: "errors", defaultValue: genericMessage })
    : genericMessage;
}
