import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

export type StackSettings = NodeJS.ProcessEnv &
  Record<
    | "DATABASE_URL"
    | "REDIS_URL"
    | "SERVER_HOST"
    | "SERVER_PORT"
    | "PREVIEW_PORT",
    string
  >;

function readEnvFile(fileName: string): NodeJS.Dict<string> {
  const filePath = path.join(ROOT_DIRECTORY, fileName);
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, "utf8")) : {};
}

/** The environment overrides .env, which overrides the defaults in .env.example. */
export function loadSettings(): StackSettings {
  const defaults = readEnvFile(".env.example") as StackSettings;
  return { ...defaults, ...readEnvFile(".env"), ...process.env };
}
