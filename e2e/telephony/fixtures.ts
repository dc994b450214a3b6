/* eslint-disable no-empty-pattern -- Playwright requires fixtures to destructure. */
import { test as baseTest } from "../calls/fixtures";
import { disconnectSockets } from "../harness/api";
import { CallControllers } from "./CallControllers";
import { SipPhone } from "./SipPhone";
import { connectWhenOpen, TestProcess } from "../harness/TestProcess";

interface Fixtures {
  hasEarlyMedia: boolean;
  coturn: TestProcess;
  janus: TestProcess;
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
export const test = baseTest.extend<Fixtures, { controllers: CallControllers }>(
  {
    hasEarlyMedia: [false, { option: true }],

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

    async janus({}, provideFixture) {
      const secret = `--apisecret=${process.env.JANUS_API_SECRET}`;
      const janus = await startDaemon(
        ["janus", "--configs-folder=deploy/janus", secret],
        8188,
      );
      await provideFixture(janus);
      await janus.kill();
    },

    controllers: [
      async ({}, provideFixture) => {
        const controllers = await CallControllers.start();
        await provideFixture(controllers);
        await controllers.stop();
      },
      { scope: "worker" },
    ],

    async sipPhone(
      {
        coturn: _coturn,
        janus: _janus,
        controllers: _controllers,
        hasEarlyMedia,
      },
      provideFixture,
    ) {
      const sipPhone = new SipPhone();
      await sipPhone.start({ hasEarlyMedia });
      await provideFixture(sipPhone);
      disconnectSockets();
      await sipPhone.stop();
    },
  },
);
