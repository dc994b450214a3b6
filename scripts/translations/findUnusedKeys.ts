import ts from "typescript";

import { PLURAL_SUFFIX_PATTERN } from "./localeFiles";

const KEY_TEXT_PATTERN = /^[\w.:]*$/;
const KEY_SEGMENT_PATTERN = "[\\w-]+";

interface SourceStrings {
  literals: Set<string>;
  /** One for each template that can build a key, such as `status.${status}`. */
  patterns: RegExp[];
}

/** A template with no word of its own, such as `${prefix}.${kind}`, must start with a literal of its file. */
function compileTemplate(parts: string[], literals: Set<string>): RegExp {
  const start = /\w/.test(parts.join(""))
    ? ""
    : `(?:${[...literals].join("|")})`;
  const source = start + parts.slice(start ? 1 : 0).join(KEY_SEGMENT_PATTERN);
  return new RegExp(`^${source.replaceAll(".", "\\.")}$`);
}

function parseSourceStrings([fileName, text]: [string, string]): SourceStrings {
  const literals = new Set<string>();
  const templates: string[][] = [];

  function visitNode(node: ts.Node) {
    if (ts.isStringLiteralLike(node) && KEY_TEXT_PATTERN.test(node.text)) {
      literals.add(node.text);
    } else if (ts.isTemplateExpression(node)) {
      templates.push([
        node.head.text,
        ...node.templateSpans.map((span) => span.literal.text),
      ]);
    }
    ts.forEachChild(node, visitNode);
  }

  visitNode(ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest));
  const patterns = templates
    .filter((parts) => KEY_TEXT_PATTERN.test(parts.join("")))
    .filter((parts) => parts.some((part) => part.includes(".")))
    .map((parts) => compileTemplate(parts, literals));
  return { literals, patterns };
}

function isKeyUsed(fullKey: string, { literals, patterns }: SourceStrings) {
  const [namespace = "", key = ""] = fullKey.split(":");
  const hasMatch = (text: string) =>
    literals.has(text) || patterns.some((pattern) => pattern.test(text));
  // "common" is the default namespace, and the generated API types list the error codes.
  const isNamespaceInScope =
    literals.has(namespace) || ["common", "errors"].includes(namespace);
  // A table of nested keys can be in another file than the call that translates them.
  const isInKeyTable = key.includes(".") && literals.has(key);
  return (
    hasMatch(fullKey) || (isNamespaceInScope && hasMatch(key)) || isInKeyTable
  );
}

/** Returns the keys that no string or template in `sourcesByFileName` can produce. */
export function findUnusedKeys(
  fullKeys: string[],
  sourcesByFileName: Record<string, string>,
): string[] {
  const sources = Object.entries(sourcesByFileName).map(parseSourceStrings);
  const baseKeys = new Set(
    fullKeys.map((key) => key.replace(PLURAL_SUFFIX_PATTERN, "")),
  );
  return [...baseKeys].filter(
    (key) => !sources.some((source) => isKeyUsed(key, source)),
  );
}
