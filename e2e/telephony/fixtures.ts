import path from "node:path";

import { test as baseTest } from "../calls/fixtures";
import { disconnectSockets } from "../harness/api";
import { SipPhone } from "./SipPhone";
import { connectWhenOpen, TestProcess } from "./TestProcess";

interface Fixtures {
  hasEarlyMedia: boolean;
  coturn: TestProcess;
  janus: TestProcess;
  controller: TestProcess;
  sipPhone: SipPhone;
}

async function startDaemon(
  command: string[],
  port: number,
): Promise<TestProcess> {
  const daemon = new TestProcess(command);
  (await connectWhenOpen(port)).destroy();
  return daemon;
}

/** coturn and Janus run with the configuration in deploy/. */
export const test = baseTest.extend<Fixtures>({
  hasEarlyMedia: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  async coturn({}, provideFixture) {
    const secret = `--static-auth-secret=${process.env.TURN_SECRET}`;
    const pidFile = `--pidfile=${test.info().outputPath("coturn.pid")}`;
    const coturn = await startDaemon(
      ["turnserver", "-c", "deploy/coturn/turnserver.conf", secret, pidFile],
      3478,
    );
    await provideFixture(coturn);
    await coturn.kill();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  async janus({}, provideFixture) {
    const secret = `--apisecret=${process.env.JANUS_API_SECRET}`;
    const janus = await startDaemon(
      ["janus", "--configs-folder=deploy/janus", secret],
      8188,
    );
    await provideFixture(janus);
    await janus.kill();
  },

  async controller({ janus: _janus }, provideFixture) {
    const controller = new TestProcess(
      [path.resolve("server/.venv/bin/python"), "-m", "dev.call_controller"],
      {
        cwd: "server",
        env: {
          ...process.env,
          DATABASE_URL: process.env.E2E_DATABASE_URL,
          REDIS_URL: process.env.E2E_REDIS_URL,
        },
      },
    );
    await provideFixture(controller);
    await controller.kill();
  },

  async sipPhone(
    { coturn: _coturn, controller: _controller, hasEarlyMedia },
    provideFixture,
  ) {
    const sipPhone = new SipPhone();
    await sipPhone.start({ hasEarlyMedia });
    await provideFixture(sipPhone);
    disconnectSockets();
    await sipPhone.stop();
  },
});
