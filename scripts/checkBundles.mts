/** Fails if a production bundle in dist/ contains development code, according to its source map. */
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";

const PRODUCTION_SOURCE = "/src/shell/registerApp.tsx";
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|scripts|server)\/|^\/(app|src)\/(.*\/)?(testing\/|[^/]*\.test\.)/;

for (const platform of ["ios", "android"]) {
  const [sourceMapPath] = globSync(
    `dist/_expo/static/js/${platform}/*.hbc.map`,
  );
  assert(sourceMapPath, `dist/ has no Hermes bundle for platform=${platform}`);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as {
    sources: string[];
  };

  // Without this, a change in Metro's path format would make the next assertion always pass.
  assert(
    sources.includes(PRODUCTION_SOURCE),
    `${sourceMapPath} does not list ${PRODUCTION_SOURCE}`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, no development code`);
}
