/** Prints the licenses of the app's dependencies as JSON, for the Licenses screen. */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "./stack/settings.mts";

const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(
    readFileSync(path.join(directory, "package.json"), "utf8"),
  ) as Manifest;
}

function describePackage(name: string) {
  const directory = path.join(ROOT_DIRECTORY, "node_modules", name);
  const text = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .join("\n\n");
  return {
    name,
    // A reference to a file says nothing on a screen that shows the file's text.
    license:
      readManifest(directory).license?.replace(/^SEE LICENSE IN .*/, "") ?? "",
    text: unwrapParagraphs(text),
  };
}

/** Lines that were wrapped at 80 columns would wrap twice on a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n\n");
}

const packageNames = Object.keys(
  readManifest(ROOT_DIRECTORY).dependencies ?? {},
);
console.log(JSON.stringify(packageNames.map(describePackage), null, 2));
