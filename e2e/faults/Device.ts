import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";

import type { Session } from "../harness/api";

/** Controls one `deviceMain` process, and records what it was asked to send. */
export class Device {
  readonly sentMessages: { conversationId: string; body: string }[] = [];
  private readonly child: ChildProcess;

  constructor(
    readonly name: string,
    readonly session: Session,
    readonly conversationIds: string[],
    serverUrl: string,
  ) {
    this.child = fork(require.resolve("./deviceMain.ts"), {
      execArgv: ["--import=tsx"],
      env: { DEVICE_OPTIONS: JSON.stringify({ ...session, serverUrl }) },
    });
  }

  /** One command runs at a time. */
  async runCommand(name: string, argument?: unknown) {
    this.child.send({ name, argument });
    const [{ result }] = await once(this.child, "message");
    return result;
  }

  /** Spreads the messages over the device's conversations. */
  async sendMessages(messageCount: number): Promise<void> {
    const messages = Array.from({ length: messageCount }, (_, index) => ({
      conversationId: this.conversationIds[index % this.conversationIds.length],
      body: `${this.name} ${this.sentMessages.length + index}`,
    }));
    this.sentMessages.push(...messages);
    await this.runCommand("sendMessages", messages);
  }

  [Symbol.dispose](): void {
    this.child.kill();
  }
}
