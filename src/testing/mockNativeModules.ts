jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-crypto", () => ({
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));

jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);

jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
  getLocales: jest.fn(() => [
    { languageCode: "en", languageTag: "en-US", regionCode: "US" },
  ]),
}));

// The entry that Metro bundles. In the CommonJS build, worklets capture the whole
// react-native module, and Reanimated then evaluates each of its lazy exports.
jest.mock("@gorhom/bottom-sheet", () =>
  jest.requireActual("@gorhom/bottom-sheet/src"),
);

// Creating a URL needs the app's manifest.
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  addEventListener: () => ({ remove: jest.fn() }),
  createURL: (path: string) => `linnet://${path}`,
}));

jest.mock("expo-video", () => ({
  useVideoPlayer: jest.fn().mockReturnValue({
    play: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  }),
  VideoView: "VideoView",
}));
