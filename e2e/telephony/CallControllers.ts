import { randomUUID } from "node:crypto";
import path from "node:path";

import { expect } from "@playwright/test";

import { executeSql } from "../calls/phoneCallSetup";
import { TestProcess } from "../harness/TestProcess";

const STARTUP_TIMEOUT_MS = 90_000;

async function startController(): Promise<TestProcess> {
  const applicationName = randomUUID();
  const controller = new TestProcess(
    [path.resolve("server/.venv/bin/python"), "-m", "dev.call_controller"],
    {
      cwd: "server",
      env: {
        ...process.env,
        DATABASE_URL: process.env.E2E_DATABASE_URL,
        REDIS_URL: process.env.E2E_REDIS_URL,
        PGAPPNAME: applicationName,
      },
    },
  );
  await expect
    .poll(() => executeSql("SELECT application_name FROM pg_stat_activity"), {
      timeout: STARTUP_TIMEOUT_MS,
    })
    .toContain(applicationName);
  return controller;
}

/** An active controller and a standby, so that the length of an outage does not depend on start-up time. */
export class CallControllers {
  private standby = startController();

  private constructor(private active: TestProcess) {}

  static async start(): Promise<CallControllers> {
    return new CallControllers(await startController());
  }

  async crash(): Promise<void> {
    (await this.standby).sendSignal("SIGSTOP");
    await this.active.kill();
  }

  async recover(): Promise<void> {
    this.active = await this.standby;
    this.active.sendSignal("SIGCONT");
    this.standby = startController();
  }

  async stop(): Promise<void> {
    await this.active.kill();
    await (await this.standby).kill();
  }
}
