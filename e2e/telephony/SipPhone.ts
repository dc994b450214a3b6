import { globSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import type { Socket } from "node:net";
import path from "node:path";

import { expect, test } from "@playwright/test";

import { createToneFile, SAMPLE_RATE_HZ } from "../calls/fixtures";
import { connectWhenOpen, TestProcess } from "../harness/TestProcess";

export const PHONE = "+61491570156";
const CONTROL_PORT = 4444;
const WINDOW_SAMPLE_COUNT = 2_000;

/** baresip as both the SIP trunk and the called phone. It plays a tone and records what it hears. */
export class SipPhone {
  readonly frequencyHz = 1700;
  private readonly directory = test.info().outputPath("baresip");
  private process: TestProcess | undefined;
  private controlSocket: Socket | undefined;
  private controlOutput = "";

  async start({ hasEarlyMedia }: { hasEarlyMedia: boolean }): Promise<void> {
    const address = process.env.PUBLIC_ADDRESS;
    const config = [
      `sip_listen ${address}:5060`,
      `net_interface ${address}`,
      `ctrl_tcp_listen 127.0.0.1:${CONTROL_PORT}`,
      "audio_source aufile,tone.wav",
      "audio_player aubridge,unused",
      "audio_alert aubridge,unused",
      "module_path /usr/lib/baresip/modules",
      ...["g711", "aufile", "aubridge", "sndfile"].map(
        (name) => `module ${name}.so`,
      ),
      ...["account", "menu", "ctrl_tcp"].map((name) => `module_app ${name}.so`),
    ];
    const account = `<sip:${PHONE}@${address}>;regint=0;answermode=${hasEarlyMedia ? "early" : "manual"}`;
    mkdirSync(this.directory);
    writeFileSync(
      path.join(this.directory, "config"),
      `${config.join("\n")}\n`,
    );
    writeFileSync(path.join(this.directory, "accounts"), `${account}\n`);
    createToneFile(path.join(this.directory, "tone.wav"), this.frequencyHz);

    this.process = new TestProcess(["baresip", "-f", "."], {
      cwd: this.directory,
    });
    this.controlSocket = await connectWhenOpen(CONTROL_PORT);
    this.controlSocket.on("data", (data) => (this.controlOutput += data));
  }

  async stop(): Promise<void> {
    this.controlSocket?.destroy();
    await this.process?.kill();
  }

  /** `hangup` rejects a ringing call as busy. */
  sendCommand(command: "accept" | "hangup"): void {
    const message = JSON.stringify({ command });
    this.controlSocket.write(`${message.length}:${message},`);
  }

  listEvents(type: string) {
    const messages = this.controlOutput.match(/\{"event"[^{}]*\}/g) ?? [];
    return messages
      .map((text) => JSON.parse(text))
      .filter((event) => event.type === type);
  }

  async waitForEvent(type: string) {
    await expect
      .poll(() => this.listEvents(type), `baresip event ${type}`)
      .not.toEqual([]);
    return this.listEvents(type)[0];
  }

  /** Returns the level of `frequencyHz` at the end of the recording of the received audio. */
  async measureLevelDb(frequencyHz: number): Promise<number> {
    const [recordingPath] = globSync(path.join(this.directory, "*-dec.wav"));
    const samples = readFileSync(recordingPath).subarray(
      -2 * WINDOW_SAMPLE_COUNT,
    );
    let [real, imaginary] = [0, 0];
    for (let index = 0; index < samples.length / 2; index++) {
      const sample = samples.readInt16LE(2 * index) / 2 ** 15;
      const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
      real += sample * Math.cos(phase);
      imaginary += sample * Math.sin(phase);
    }
    return 20 * Math.log10(Math.hypot(real, imaginary) / WINDOW_SAMPLE_COUNT);
  }
}
