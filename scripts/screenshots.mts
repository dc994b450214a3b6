/** `npm run screenshots -- [filter...] [--theme dark,light] [--language en,ar] [--width 390,320] [--font-scale 2] [--also light-ar-320] [--scale 2] [--list]` */
import { spawnSync } from "node:child_process";
import { parseArgs } from "node:util";

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: {
    theme: { type: "string", default: "dark" },
    language: { type: "string", default: "en" },
    width: { type: "string", default: "390" },
    "font-scale": { type: "string", default: "1" },
    also: { type: "string", default: "" },
    scale: { type: "string", default: "1" },
    list: { type: "boolean", default: false },
  },
});

function parseVariant(text: string) {
  const [, theme, language, width, fontScale = "1"] =
    /^(dark|light)-(.+)-(\d+)(?:-font([\d.]+))?$/.exec(text) ?? [];
  if (!theme) {
    throw new Error(
      `variant=${text} does not match <theme>-<language>-<width>[-font<scale>]`,
    );
  }
  return {
    theme,
    language,
    width: Number(width),
    fontScale: Number(fontScale),
  };
}

const options = {
  themes: values.theme.split(","),
  languages: values.language.split(","),
  widths: values.width.split(",").map(Number),
  fontScale: Number(values["font-scale"]),
  extraVariants: values.also.split(",").filter(Boolean).map(parseVariant),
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
