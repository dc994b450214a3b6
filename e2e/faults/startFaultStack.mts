import { execFileSync } from "node:child_process";
import { chownSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir, userInfo } from "node:os";
import path from "node:path";

import { expect } from "@playwright/test";
import getPort from "get-port";

import {
  createPythonCommand,
  createServerCommands,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from "../../scripts/stack/serverCommands.mts";
import { loadSettings } from "../../scripts/stack/settings.mts";
import { TestProcess } from "../harness/TestProcess.ts";

const HOST = "127.0.0.1";
// PostgreSQL refuses to run as root.
const UNPRIVILEGED_ID = 65534;

function getPostgresProgram(name: string): string {
  return path.join(
    execFileSync("pg_config", ["--bindir"], { encoding: "utf8" }).trim(),
    name,
  );
}

async function startPostgres(
  resources: AsyncDisposableStack,
  port: string,
): Promise<TestProcess> {
  const directory = mkdtempSync(path.join(tmpdir(), "linnet-faults-"));
  resources.defer(() => rmSync(directory, { recursive: true }));
  const { uid, gid } = userInfo();
  const options = {
    uid: uid || UNPRIVILEGED_ID,
    gid: gid || UNPRIVILEGED_ID,
    cwd: directory,
  };
  chownSync(directory, options.uid, options.gid);
  execFileSync(
    getPostgresProgram("initdb"),
    ["--username=linnet", "--auth=trust", "--encoding=UTF8", directory],
    options,
  );

  // SIGQUIT stops every backend without a checkpoint, so the next start is a crash recovery.
  const postgres = new TestProcess(
    [
      getPostgresProgram("postgres"),
      "-D",
      directory,
      "-k",
      directory,
      "-h",
      HOST,
      "-p",
      port,
    ],
    {
      ...options,
      killSignal: "SIGQUIT",
    },
  );
  resources.defer(() => postgres.kill());
  await expect(() =>
    execFileSync(getPostgresProgram("pg_isready"), [
      "-h",
      HOST,
      "-p",
      port,
      "-U",
      "linnet",
    ]),
  ).toPass();
  return postgres;
}

/** Starts two web processes and the rest of the server on their own PostgreSQL and Redis. */
export async function startFaultStack(resources: AsyncDisposableStack) {
  const [postgresPort, redisPort, ...webPorts] = await Promise.all(
    Array.from({ length: 4 }, async () =>
      String(await getPort({ host: HOST })),
    ),
  );
  const settings = {
    ...loadSettings(),
    DATABASE_URL: `postgresql://linnet@${HOST}:${postgresPort}/linnet_faults`,
    REDIS_URL: `redis://${HOST}:${redisPort}/0`,
    SERVER_HOST: HOST,
  };
  const startProcess = (command, options = {}) =>
    resources.adopt(new TestProcess(command, options), (child) => child.kill());
  const startPython = ({ name, command, cwd, env }) =>
    startProcess(["sh", "-c", command], {
      cwd,
      env,
      argv0: name,
      detached: true,
    });
  const startServerProcess = (processName, port = webPorts[0]) =>
    startPython(
      createServerCommands({ ...settings, SERVER_PORT: port }).find(
        ({ name }) => name === processName,
      ),
    );

  // Redis saves nothing, so a restart loses all of its data.
  const redis = startProcess([
    "redis-server",
    "--bind",
    HOST,
    "--port",
    redisPort,
    "--save",
    "",
  ]);
  const postgres = await startPostgres(resources, postgresPort);
  execFileSync(PYTHON_PATH, ["-m", "dev.prepare", "--reset"], {
    cwd: SERVER_DIRECTORY,
    env: settings,
  });
  startPython(
    createPythonCommand(
      "beat",
      "celery --quiet -A dev.worker beat --scheduler celery.beat:Scheduler",
      settings,
    ),
  );

  const serverUrls = webPorts.map((port) => `http://${HOST}:${port}`);
  return {
    serverUrls,
    processes: {
      firstWeb: startServerProcess("web", webPorts[0]),
      secondWeb: startServerProcess("web", webPorts[1]),
      worker: startServerProcess("worker"),
      callController: startServerProcess("calls"),
      redis,
      postgres,
    },
    async waitUntilHealthy() {
      for (const serverUrl of serverUrls) {
        await expect(async () =>
          expect((await fetch(`${serverUrl}/health`)).status).toBe(200),
        ).toPass();
      }
    },
  };
}
