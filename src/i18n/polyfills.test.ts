const nativeIntlDescriptors = Object.getOwnPropertyDescriptors(Intl);

afterEach(() => {
  Object.defineProperties(Intl, nativeIntlDescriptors);
});

test("Arabic plurals are correct without the Intl classes that Hermes lacks", () => {
  delete Intl.PluralRules;
  delete Intl.Locale;

  jest.isolateModules(() => jest.requireActual("./languages"));

  const pluralRules = new Intl.PluralRules("ar");
  expect(
    [0, 1, 2, 3, 11, 100].map((count) => pluralRules.select(count)),
  ).toEqual(["zero", "one", "two", "few", "many", "other"]);
});
