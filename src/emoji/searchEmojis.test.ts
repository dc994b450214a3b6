import { createFakeFiles } from "../testing/createFakeFiles";
import { loadKeywords } from "./loadKeywords";
import { searchEmojis } from "./searchEmojis";

async function findEmojis(language, searchText) {
  return searchEmojis(
    await loadKeywords(createFakeFiles(), language),
    searchText,
  );
}

test.each([
  ["ar", "بيتزا"],
  ["en", "Pizza"],
  ["es", "porcion"],
  ["fa", "پیتزا"],
  ["fr", "pizza"],
  ["id", "pizza"],
  ["ja", "ピザ"],
  ["ja", "ぴざ"],
  ["ko", "피자"],
  ["pt", "fatia"],
  ["th", "พิซซ่า"],
  ["vi", "banh pizza"],
  ["zh-Hans", "披萨"],
  ["zh-Hant", "披薩"],
])("in %s, %s finds the pizza", async (language, searchText) => {
  expect(await findEmojis(language, searchText)).toContain("🍕");
});

test("English keywords work in another language", async () => {
  expect(await findEmojis("th", "rocket")).toContain("🚀");
});

test("an exact name comes first", async () => {
  expect((await findEmojis("en", "cat"))[0]).toBe("🐈");
});

test("every word must match, in any order", async () => {
  expect(await findEmojis("en", "apple green")).toEqual(["🍏"]);
});

test("a flag is found by its country's name without diacritics", async () => {
  expect(await findEmojis("fr", "bresil")).toEqual(["🇧🇷"]);
});
