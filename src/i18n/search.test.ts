import { matchesSearch } from "./search";

test.each([
  ["Mateo García", " GARCIA "],
  ["Đức", "duc"],
  ["علی", "علي"],
  ["أَحْمَد", "احمد"],
  ["我今天已经汇款了", "汇款"],
  ["โอนเงินแล้ว", "เงิน"],
  ["Kenji", "ｋｅｎ"],
  ["Ana", ""],
])("%s matches the search %s", (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(true);
});

test.each([
  ["Ana", "a.a"],
  ["がき", "か"],
])("%s does not match the search %s", (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(false);
});
