import { ApiError } from "../api/ApiError";

/** Keeps the type and the stack frames. A message can quote a phone number or a user's text. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type=${typeof error}`);
  }
  const redactedError = new Error(
    error instanceof ApiError ? `ApiError code=${error.code}` : error.name,
  );
  const frames = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => /^\s+at /.test(line));
  redactedError.stack = [String(redactedError), ...frames].join("\n");
  return redactedError;
}
