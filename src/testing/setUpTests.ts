import "../i18n/i18n";
import "./ignoreLibraryWarnings";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { queryClient } from "../api/queryClient";
import { DEFAULT_LANGUAGE } from "../i18n/languages";
import { setLanguage } from "../i18n/languageStore";
import { setFontScale } from "./setFontScale";

// The real library, configured on first import, so that tests without it do not load React Native.
jest.mock("@testing-library/react-native", () => {
  const testingLibrary = jest.requireActual("@testing-library/react-native");
  testingLibrary.configure({ asyncUtilTimeout: 10_000 });
  return testingLibrary;
});

// A finite gcTime starts timers that keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  setLanguage(DEFAULT_LANGUAGE);
  // React Native's Jest preset reports 2, which selects the large-text layouts.
  setFontScale(1);
  await AsyncStorage.clear();
});
