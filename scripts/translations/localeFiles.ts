import { existsSync, globSync, readFileSync } from "node:fs";
import path from "node:path";

export const LOCALES_DIRECTORY = "src/i18n/locales";
export const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

/** Texts by full key, such as "credit:buy.title". */
export type Translations = Record<string, string>;
type TextTree = { [key: string]: string | TextTree };

export function listLanguages(): string[] {
  return globSync("*/common.json", { cwd: LOCALES_DIRECTORY })
    .map((filePath) => path.dirname(filePath))
    .sort();
}

export function listNamespaces(language: string): string[] {
  return globSync("*.json", { cwd: path.join(LOCALES_DIRECTORY, language) })
    .map((fileName) => path.basename(fileName, ".json"))
    .sort();
}

function flattenTexts(tree: TextTree, prefix: string): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function readTextTree(filePath: string): TextTree {
  try {
    return JSON.parse(readFileSync(filePath, "utf8")) as TextTree;
  } catch (cause) {
    throw new Error(`${filePath} is not valid JSON`, { cause });
  }
}

export function readTranslations(language: string): Translations {
  return Object.fromEntries(
    listNamespaces(language).flatMap((namespace) =>
      flattenTexts(
        readTextTree(
          path.join(LOCALES_DIRECTORY, language, `${namespace}.json`),
        ),
        `${namespace}:`,
      ),
    ),
  );
}

/** The words that a language spells as English does. */
export function readCognates(language: string): string[] {
  const filePath = path.join(LOCALES_DIRECTORY, language, "cognates.txt");
  return existsSync(filePath)
    ? readFileSync(filePath, "utf8").split(/\s+/)
    : [];
}
