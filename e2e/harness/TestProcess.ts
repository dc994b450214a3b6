import {
  type ChildProcess,
  spawn,
  type SpawnOptions,
} from "node:child_process";
import { once } from "node:events";
import { openSync } from "node:fs";
import { connect, type Socket } from "node:net";
import path from "node:path";

import { expect, test } from "@playwright/test";

/** A program that a test can crash and restart. Its log is in the test's output directory. */
export class TestProcess {
  private child: ChildProcess;
  private exit: Promise<unknown>;

  constructor(
    private readonly command: string[],
    private readonly options: SpawnOptions = {},
  ) {
    this.start();
  }

  start(): void {
    const [program, ...programArguments] = this.command;
    const log = openSync(
      test
        .info()
        .outputPath(`${this.options.argv0 ?? path.basename(program)}.log`),
      "a",
    );
    this.child = spawn(program, programArguments, {
      ...this.options,
      stdio: ["ignore", log, log],
    });
    this.exit = once(this.child, "exit");
  }

  /** A detached program's child processes get the signal too. */
  sendSignal(signal: NodeJS.Signals): void {
    const isRunning =
      this.child.exitCode === null && this.child.signalCode === null;
    if (isRunning) {
      process.kill(
        this.options.detached ? -this.child.pid : this.child.pid,
        signal,
      );
    }
  }

  async kill(): Promise<void> {
    this.sendSignal(this.options.killSignal ?? "SIGKILL");
    await this.exit;
  }
}

/** Connects to a loopback port as soon as it is open. */
export async function connectWhenOpen(port: number): Promise<Socket> {
  let socket: Socket;
  await expect(async () => {
    socket = connect(port, "127.0.0.1");
    await once(socket, "connect");
  }).toPass({ intervals: [100] });
  return socket;
}
