import "../i18n/i18n";
import "./ignoreLibraryWarnings";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { DEFAULT_LANGUAGE } from "../i18n/languages";
import { setLanguage } from "../i18n/languageStore";

beforeEach(async () => {
  setLanguage(DEFAULT_LANGUAGE);
  await AsyncStorage.clear();
});
