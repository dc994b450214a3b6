import { buildSnippet } from "./buildSnippet";

test.each([
  ["Gặp anh Đức nhé", "duc", ["Gặp anh ", "Đức", " nhé"]],
  ["قال أَحْمَدُ نعم", "احمد", ["قال ", "أَحْمَدُ", " نعم"]],
  ["🎉🎉 party\ntime", "party", ["🎉🎉 ", "party", " time"]],
  [
    "We could all meet at the station at nine",
    "nine",
    ["…the station at ", "nine", ""],
  ],
  ["no such word", "absent", ["", "", "no such word"]],
])("%j is cut around %s", (text, term, [prefix, match, suffix]) => {
  expect(buildSnippet(text, term)).toEqual({ prefix, match, suffix });
});
