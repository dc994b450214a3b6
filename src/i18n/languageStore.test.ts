import AsyncStorage from "@react-native-async-storage/async-storage";

import { i18n } from "./i18n";
import { getLanguage, useLanguageStore } from "./languageStore";

function loadLanguageStore(deviceLanguageCodes) {
  jest.resetModules();
  jest.doMock("expo-localization", () => ({
    getLocales: () =>
      deviceLanguageCodes.map((languageCode) => ({ languageCode })),
  }));
  return jest.requireActual("./languageStore");
}

test.each([
  [["de", "ar", "en"], "ar"],
  [["de"], "en"],
])(
  "a device with the languages %j starts in %s",
  (deviceLanguageCodes, expected) => {
    const languageStore = loadLanguageStore(deviceLanguageCodes);

    expect(languageStore.getLanguage()).toBe(expected);
  },
);

test("a stored language replaces the device's", async () => {
  await AsyncStorage.setItem(
    "language",
    JSON.stringify({ state: { language: "ar" }, version: 0 }),
  );

  await useLanguageStore.persist.rehydrate();

  expect(getLanguage()).toBe("ar");
  expect(i18n.t("back")).toBe("رجوع");
});
