/** Fails if a source file in modules/ has a syntax error, or if Expo would not link its module. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

const PLATFORMS = [
  {
    platform: "android",
    language: "kotlin",
    sourcePattern: "android/src/**/*.kt",
  },
  { platform: "apple", language: "swift", sourcePattern: "ios/**/*.swift" },
];

type ModuleConfig = Record<string, { modules: string[] } | undefined>;

/** The parser recovers from a missing token by inserting an empty node. */
function findSyntaxError(node: SgNode): SgNode | undefined {
  return node.kind() === "ERROR" || node.text() === ""
    ? node
    : node.children().map(findSyntaxError).find(Boolean);
}

function readValidSource(sourcePath: string, language: string): string {
  const source = readFileSync(sourcePath, "utf8");
  const error = findSyntaxError(parse(language, source).root());
  if (error) {
    assert.fail(
      `Syntax error at ${sourcePath}:${error.range().start.line + 1}`,
    );
  }
  return source;
}

registerDynamicLanguage({ kotlin, swift });

for (const { platform, language, sourcePattern } of PLATFORMS) {
  const linkedModules = execFileSync(
    "expo-modules-autolinking",
    ["resolve", "--json", "--platform", platform],
    { encoding: "utf8" },
  );
  for (const configPath of globSync("modules/*/expo-module.config.json")) {
    const sources = globSync(
      path.join(path.dirname(configPath), sourcePattern),
    ).map((sourcePath) => readValidSource(sourcePath, language));
    const config = JSON.parse(readFileSync(configPath, "utf8")) as ModuleConfig;
    for (const className of config[platform]?.modules ?? []) {
      const declaration = `class ${className.split(".").at(-1)}`;
      assert(
        sources.some((source) => source.includes(declaration)),
        `No source file declares className=${className}`,
      );
      assert(
        linkedModules.includes(`"${className}"`),
        `Autolinking omits className=${className}`,
      );
      console.log(`${platform}: ${className} parses and is linked`);
    }
  }
}
