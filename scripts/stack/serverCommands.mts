import path from "node:path";

import { ROOT_DIRECTORY, type StackSettings } from "./settings.mts";

export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");

/** Describes `python -m <moduleCommand>` in the server's virtual environment, for `concurrently`. */
export function createPythonCommand(
  name: string,
  moduleCommand: string,
  settings: StackSettings,
) {
  return {
    name,
    // exec makes the process itself receive signals, instead of its shell.
    command: `exec .venv/bin/python -m ${moduleCommand}`,
    cwd: SERVER_DIRECTORY,
    env: { ...settings, PYTHONUNBUFFERED: "1" },
  };
}

/** The processes that both `npm run dev` and the end-to-end tests need. */
export function createServerCommands(settings: StackSettings) {
  const address = `${settings.SERVER_HOST}:${settings.SERVER_PORT}`;
  return Object.entries({
    // gunicorn kills a worker that has not booted within the timeout, which is 30 s by default.
    web: `gunicorn -c python:linnet.gunicorn_config --timeout 300 --bind ${address} dev.wsgi:app`,
    worker:
      "celery --quiet -A dev.worker worker --pool threads --without-gossip --without-mingle",
    calls: "dev.call_controller",
    demo: "dev.demo_user",
    mail: "dev.mail_server",
  }).map(([name, command]) => createPythonCommand(name, command, settings));
}
