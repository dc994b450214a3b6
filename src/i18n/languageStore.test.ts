import AsyncStorage from "@react-native-async-storage/async-storage";

import { i18n } from "./i18n";
import { getLanguage, useLanguageStore } from "./languageStore";

function loadLanguageStore(languageTags) {
  jest.resetModules();
  jest.doMock("expo-localization", () => ({
    getLocales: () => languageTags.map((languageTag) => ({ languageTag })),
  }));
  return jest.requireActual("./languageStore");
}

test.each([
  [["de-DE", "ar-EG", "en-US"], "ar"],
  [["de"], "en"],
])("a device with the languages %j starts in %s", (languageTags, expected) => {
  const languageStore = loadLanguageStore(languageTags);

  expect(languageStore.getLanguage()).toBe(expected);
});

test("a stored language replaces the device's", async () => {
  await AsyncStorage.setItem(
    "language",
    JSON.stringify({ state: { language: "ar" }, version: 0 }),
  );

  await useLanguageStore.persist.rehydrate();

  expect(getLanguage()).toBe("ar");
  expect(i18n.t("back")).toBe("رجوع");
});
