/** Writes server/openapi.json, and the app's API types, license list and emoji data. With `--check`, fails if any is out of date. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { PYTHON_PATH } from "./stack/serverCommands.mts";
import { ROOT_DIRECTORY } from "./stack/settings.mts";

const OPENAPI_PATH = "server/openapi.json";
const EMOJI_SCRIPT_PATH = "scripts/generateEmojiData.ts";
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
const isCheck = process.argv.includes("--check");

function generateFile(outputPath: string, program: string, args: string[]) {
  const content = execFileSync(program, args, {
    cwd: ROOT_DIRECTORY,
    encoding: "utf8",
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  const absolutePath = path.join(ROOT_DIRECTORY, outputPath);
  if (!isCheck) {
    writeFileSync(absolutePath, content);
  } else if (readFileSync(absolutePath, "utf8") !== content) {
    console.error(`${outputPath} is out of date: run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}

generateFile(OPENAPI_PATH, PYTHON_PATH, ["-m", "linnet.openapi"]);
generateFile("src/api/generated/schema.d.ts", "openapi-typescript", [
  OPENAPI_PATH,
  "--default-non-nullable=false",
]);
generateFile("src/settings/about/generated/licenses.json", process.execPath, [
  "scripts/listLicenses.mts",
]);
generateFile("src/emoji/generated/catalog.json", "tsx", [EMOJI_SCRIPT_PATH]);
for (const language of readdirSync(
  path.join(ROOT_DIRECTORY, "src/i18n/locales"),
)) {
  generateFile(`src/emoji/generated/keywords/${language}.tsv`, "tsx", [
    EMOJI_SCRIPT_PATH,
    language,
  ]);
}
