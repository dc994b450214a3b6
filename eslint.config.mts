import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import i18next from "eslint-plugin-i18next";
import { importX } from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const PRODUCTION_FILES = ["index.ts", "{app,src,modules}/**/*.{ts,tsx}"];
const DEV_ENTRY_FILES = ["dev/**/*.{ts,tsx}"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];
const FOUNDATION_DIRECTORIES = ["api", "database", "i18n", "services", "ui"];

export default defineConfig(
  globalIgnores([
    "**/{.expo,dist}/",
    "{,dev/}{android,ios}/",
    "{playwright-report,server,test-results}/",
    "src/api/generated/",
    "**/*.js",
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "detect" } },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-else-return": "error",
      "no-nested-ternary": "error",
      "no-param-reassign": "error",
      "prefer-const": "error",
      "react/jsx-key": "error",
      "react/no-array-index-key": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
      "@typescript-eslint/consistent-type-imports": [
        "error",
        { fixStyle: "inline-type-imports" },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-require-imports": [
        "error",
        { allow: ["\\.(gif|jpg|m4a|mp3|png|tsv|ttf|wav|webp)$"] },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    name: "type-aware rules",
    files: [...PRODUCTION_FILES, ...DEV_ENTRY_FILES],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "TSAsExpression > TSAsExpression.expression[typeAnnotation.type='TSUnknownKeyword']",
          message: "Correct the types instead of casting through unknown.",
        },
      ],
    },
  },
  {
    name: "production boundaries",
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    plugins: { "import-x": importX, i18next },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/ignore": ["node_modules"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Development behavior belongs in dev/." },
      ],
      "no-restricted-imports": [
        "error",
        {
          name: "phosphor-react-native",
          allowTypeImports: true,
          message:
            "The package index adds 5 MB to the bundle. Import phosphor-react-native/src/icons/<Name>.",
        },
        {
          name: "@shopify/flash-list",
          importNames: ["FlashList"],
          message: "Use src/ui/VirtualList, which prevents a crash.",
        },
      ],
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": [
        "error",
        {
          zones: [
            {
              target: ".",
              from: ["dev", "e2e", "scripts", "src/testing"],
              message: "Production code cannot import development code.",
            },
            { target: "src", from: "app", message: "Nothing imports a route." },
            {
              target: "src/!(shell)/**",
              from: "src/shell",
              message: "Only routes and entry points import the shell.",
            },
            {
              target: FOUNDATION_DIRECTORIES.map((name) => `src/${name}`),
              from: "src",
              except: FOUNDATION_DIRECTORIES,
              message: "A foundation directory cannot import a feature.",
            },
            {
              target: "src/{api,database,i18n,services}/**",
              from: "src/ui",
              message: "The other foundation directories cannot import src/ui.",
            },
          ],
        },
      ],
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "accessibility(Hint|Label)",
              "aria-label",
              "(\\w+L|l)abel",
              "description",
              "message",
              "placeholder",
              "(sub)?title",
            ],
          },
          callees: { exclude: [".*"] },
        },
      ],
    },
  },
);
