import { execFile } from "node:child_process";
import { once } from "node:events";
import { createWriteStream, mkdirSync } from "node:fs";
import { createServer } from "node:http";
import path from "node:path";
import { promisify } from "node:util";

import { expect } from "@playwright/test";
import { concurrently } from "concurrently";
import getPort from "get-port";
import sirv from "sirv";

import { requirePrerequisites } from "../../scripts/stack/prerequisites.mts";
import {
  createServerCommands,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from "../../scripts/stack/serverCommands.mts";
import {
  loadSettings,
  ROOT_DIRECTORY,
  type StackSettings,
} from "../../scripts/stack/settings.mts";

const HOST = "127.0.0.1";
// pytest uses the database number between this one and the developer's.
const REDIS_DATABASE_OFFSET = 2;
const STARTUP_TIMEOUT_MS = 300_000;
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, "test-results/server.log");

const runProgram = promisify(execFile);

async function createTestSettings(): Promise<StackSettings> {
  const settings = loadSettings();
  const databaseUrl = new URL(settings.DATABASE_URL);
  databaseUrl.pathname += "_e2e";
  const redisUrl = new URL(settings.REDIS_URL);
  redisUrl.pathname = `/${Number(redisUrl.pathname.slice(1)) + REDIS_DATABASE_OFFSET}`;
  return {
    ...settings,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl.href,
    SERVER_HOST: HOST,
    SERVER_PORT: String(await getPort({ host: HOST })),
    MAIL_PORT: String(await getPort({ host: HOST })),
  };
}

async function startServer(
  settings: StackSettings,
  resources: AsyncDisposableStack,
  omittedProcessNames: string[],
) {
  await runProgram(PYTHON_PATH, ["-m", "dev.prepare", "--reset"], {
    cwd: SERVER_DIRECTORY,
    env: settings,
  });

  mkdirSync(path.dirname(SERVER_LOG_PATH), { recursive: true });
  const serverCommands = createServerCommands(settings).filter(
    ({ name }) => !omittedProcessNames.includes(name),
  );
  const { commands, result } = concurrently(serverCommands, {
    outputStream: createWriteStream(SERVER_LOG_PATH),
  });
  const exit = Promise.allSettled([result]);
  resources.defer(async () => {
    commands.forEach((command) => command.kill("SIGKILL"));
    await exit;
  });

  const serverUrl = `http://${HOST}:${settings.SERVER_PORT}`;
  await expect(async () => {
    expect((await fetch(`${serverUrl}/health`)).status).toBe(200);
  }, `The server did not start: see ${SERVER_LOG_PATH}`).toPass({
    timeout: STARTUP_TIMEOUT_MS,
  });
  process.env.E2E_SERVER_URL = serverUrl;
  process.env.E2E_DATABASE_URL = settings.DATABASE_URL;
  process.env.E2E_REDIS_URL = settings.REDIS_URL;
}

/** Serves a static export of the dev entry, which costs far less memory than a running Metro. */
async function startPreview(
  settings: StackSettings,
  resources: AsyncDisposableStack,
) {
  await runProgram(
    path.join(ROOT_DIRECTORY, "node_modules/.bin/expo"),
    ["export", "--platform=web", "--no-minify", "--max-workers=2"],
    {
      cwd: DEV_DIRECTORY,
      env: { ...settings, EXPO_PUBLIC_SERVER_PORT: settings.SERVER_PORT },
    },
  );

  const fileServer = createServer(
    sirv(path.join(DEV_DIRECTORY, "dist"), { single: true }),
  ).listen(0, HOST);
  resources.use(fileServer);
  await once(fileServer, "listening");
  process.env.E2E_PREVIEW_URL = `http://${HOST}:${fileServer.address().port}`;
}

/** The returned function stops the stack. */
export async function startStackWithout(omittedProcessNames: string[]) {
  requirePrerequisites();
  const settings = await createTestSettings();
  const resources = new AsyncDisposableStack();

  const results = await Promise.allSettled([
    startServer(settings, resources, omittedProcessNames),
    startPreview(settings, resources),
  ]);
  const failure = results.find((result) => result.status === "rejected");
  if (failure) {
    await resources.disposeAsync();
    throw failure.reason;
  }
  return () => resources.disposeAsync();
}

/** Playwright's global setup. */
export default function startStack() {
  return startStackWithout([]);
}
