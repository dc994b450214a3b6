import segmentCases from "../../fixtures/sms_segments.json";
import { measureSms, normalizeSmsBody } from "./segmentation";
import { simplifyPunctuation } from "./simplifyPunctuation";

test.each(segmentCases)(
  "counts as the server does: $name",
  ({ parts, encoding, unitCount, segmentCount }) => {
    const body = parts.map(([text, count]) => text.repeat(count)).join("");

    expect(measureSms(body)).toMatchObject({
      encoding,
      unitCount,
      segmentCount,
    });
  },
);

test.each([
  ["x", 0, 160],
  ["x", 160, 0],
  ["x", 200, 106],
  ["م", 71, 63],
])("%s repeated %i times leaves %i units", (text, count, expected) => {
  expect(measureSms(text.repeat(count)).remainingUnitCount).toBe(expected);
});

test("a decomposed accent and outer spaces add no units", () => {
  expect(measureSms(normalizeSmsBody(" cafe\u0301\n"))).toMatchObject({
    encoding: "GSM-7",
    unitCount: 4,
  });
});

test("typographic punctuation becomes plain", () => {
  expect(simplifyPunctuation("“It’s 5–6\u00a0pm…”")).toBe(`"It's 5-6 pm..."`);
});

test("simplifying punctuation keeps the joiners in Persian words and emoji", () => {
  const text = "می\u200cروم 👩\u200d💻";

  expect(simplifyPunctuation(text)).toBe(text);
});
