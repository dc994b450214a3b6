// These packages are published as ES modules or TypeScript. Each is a prefix.
const UNCOMPILED_PACKAGES = [
  "@dicebear",
  "@expo",
  "@formatjs",
  "@gorhom",
  "@react-native",
  "@shopify/flash-list",
  "expo",
  "fast-check",
  "phosphor-react-native",
  "pure-rand",
  "react-native",
  "standard-navigation",
];

/** @type {import("jest").Config} */
module.exports = {
  preset: "jest-expo",
  testMatch: ["**/*.test.{ts,tsx}"],
  modulePathIgnorePatterns: ["<rootDir>/server/.venv/"],
  clearMocks: true,
  testTimeout: 60_000,
  resolver: "react-native-reanimated/jest/resolver",
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "@shopify/flash-list/jestSetup",
    "<rootDir>/src/testing/mockNativeModules.ts",
  ],
  setupFilesAfterEnv: ["<rootDir>/src/testing/setUpTests.ts"],
  moduleNameMapper: {
    // The build that the phone preset selects returns no response body in Node.
    "^axios$": "<rootDir>/node_modules/axios/dist/node/axios.cjs",
  },
  transform: { "\\.tsv$": "<rootDir>/src/testing/textAssetTransformer.js" },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
};
