import { getContentTypeface, getInterfaceTypeface } from "./typefaces";

test.each([
  ["en", "atkinson"],
  ["pt", "atkinson"],
  ["ar", "vazirmatn"],
  ["fa", "vazirmatn"],
  ["vi", "system"],
  ["ja", "system"],
])("the interface language %s uses the %s typeface", (language, expected) => {
  expect(getInterfaceTypeface(language)).toBe(expected);
});

test.each([
  ["Ça va, João? – 5 €", "atkinson", "atkinson"],
  ["Dessert 🍰❤️👨‍👩‍👧\ntonight", "atkinson", "atkinson"],
  ["ليلى كريمي", "atkinson", "vazirmatn"],
  ["می‌خواهم Linnet", "atkinson", "vazirmatn"],
  ["Nguyễn Thị Hương", "atkinson", "system"],
  ["Nguyễn".normalize("NFD"), "atkinson", "system"],
  ["Привет", "atkinson", "system"],
  ["مرحبا 你好", "vazirmatn", "system"],
  ["See you on Friday", "vazirmatn", "vazirmatn"],
  ["See you on Friday", "system", "system"],
])(
  "%j in the %s interface uses the %s typeface",
  (content, interfaceTypeface, expected) => {
    expect(getContentTypeface(content, interfaceTypeface)).toBe(expected);
  },
);
