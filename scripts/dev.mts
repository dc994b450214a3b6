/** `npm run dev [-- --reset]`: prepares the database, then runs the server and Expo until either exits. */
import { spawnSync } from "node:child_process";

import { concurrently } from "concurrently";

import { requirePrerequisites } from "./stack/prerequisites.mts";
import {
  createPythonCommand,
  createServerCommands,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from "./stack/serverCommands.mts";
import { loadSettings } from "./stack/settings.mts";

requirePrerequisites();
const settings = loadSettings();

const preparation = spawnSync(
  PYTHON_PATH,
  ["-m", "dev.prepare", ...process.argv.slice(2)],
  { cwd: SERVER_DIRECTORY, env: settings, stdio: "inherit" },
);
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`Browser preview: http://localhost:${settings.PREVIEW_PORT}`);
console.log(`Server:          http://localhost:${settings.SERVER_PORT}`);
console.log(
  `Console:         http://localhost:${settings.SERVER_PORT}/console (operator@example.com, linnet-operator)`,
);

const { result } = concurrently(
  [
    ...createServerCommands({ ...settings, GUNICORN_CMD_ARGS: "--reload" }),
    createPythonCommand("beat", "celery --quiet -A dev.worker beat", settings),
    {
      name: "expo",
      command: `exec expo start dev --dev-client --scheme linnet --port ${settings.PREVIEW_PORT}`,
      env: {
        ...settings,
        // The root tsconfig.json covers dev/.
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        EXPO_PUBLIC_SERVER_PORT: settings.SERVER_PORT,
      },
      // Expo needs the terminal for its QR code and keyboard commands.
      raw: true,
    },
  ],
  {
    killOthersOn: ["failure", "success"],
    prefixColors: ["auto"],
    successCondition: "first",
  },
);
await result.catch(() => {
  process.exitCode = 1;
});
