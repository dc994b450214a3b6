/**
 * `npm run test:telephony -- [sms|calls] [runner arguments]`. It needs Linux and root.
 *
 * The tests run in their own network and process namespaces, so that no call or SMS can reach
 * a real network and no process outlives them.
 */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempDisposableSync } from "node:fs";
import { connect, createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { pipeline } from "node:stream";

import { loadSettings, ROOT_DIRECTORY } from "../stack/settings.mts";

const POSTGRESQL_PORT = "5432";

/** Only Unix sockets cross a network namespace. Returns the URL that works inside it. */
function forwardPostgresql(
  databaseUrl: string,
  socketDirectory: string,
): string {
  const url = new URL(databaseUrl);
  // The suffix lets these tests run at the same time as `npm test`.
  url.pathname += "_telephony";
  if (url.hostname) {
    const port = url.port || POSTGRESQL_PORT;
    createServer((client) => {
      const upstream = connect({
        host: url.hostname,
        port: Number(port),
        noDelay: true,
      });
      pipeline(client, upstream, client, () => upstream.destroy());
    })
      .listen(path.join(socketDirectory, `.s.PGSQL.${port}`))
      .unref();
    url.searchParams.set("host", socketDirectory);
  }
  return url.href;
}

const settings = loadSettings();
using socketDirectory = mkdtempDisposableSync(path.join(tmpdir(), "linnet-"));
const child = spawn(
  "unshare",
  [
    ...["--net", "--pid", "--mount-proc", "--kill-child"],
    path.join(import.meta.dirname, "runInNamespace.sh"),
    ...process.argv.slice(2),
  ],
  {
    cwd: ROOT_DIRECTORY,
    env: {
      ...settings,
      DATABASE_URL: forwardPostgresql(
        settings.DATABASE_URL,
        socketDirectory.path,
      ),
    },
    stdio: "inherit",
  },
);
const [exitCode] = await once(child, "exit");
process.exitCode = exitCode ?? 1;
