/** `npm run screenshots -- [filter...] [--theme dark,light] [--language en,ar] [--width 390,320] [--scale 2] [--list]` */
import { spawnSync } from "node:child_process";
import { parseArgs } from "node:util";

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    theme: { type: "string", default: "dark" },
    language: { type: "string", default: "en" },
    width: { type: "string", default: "390" },
    scale: { type: "string", default: "1" },
    list: { type: "boolean", default: false },
  },
});

const options = {
  themes: values.theme.split(","),
  languages: values.language.split(","),
  widths: values.width.split(",").map(Number),
  scale: Number(values.scale),
};

const { status } = spawnSync(
  "playwright",
  [
    "test",
    "--config=e2e/screenshots.config.ts",
    `--grep=${filters.join("|") || "."}`,
    ...(values.list ? ["--list"] : []),
  ],
  {
    env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) },
    stdio: "inherit",
  },
);
process.exitCode = status ?? 1;
