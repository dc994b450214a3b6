import { ApiError } from "../api/ApiError";
import { DatabaseClosedError } from "../database/Database";

/** Failed requests and the end of a session are routine for background work; nothing else is. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError || error instanceof DatabaseClosedError)) {
    console.error(error);
  }
}
