import { existsSync } from "node:fs";

import which from "which";

import { PYTHON_PATH } from "./serverCommands.mts";

/** Exits with one line that names the first missing prerequisite. `dev.prepare` checks PostgreSQL and Redis. */
export function requirePrerequisites(): void {
  if (!existsSync(PYTHON_PATH)) {
    exitWithError(
      "The server's packages are not installed: run `(cd server && poetry install)`.",
    );
  }
  if (!which.sync("ffmpeg", { nothrow: true })) {
    exitWithError("ffmpeg is not on PATH.");
  }
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}
