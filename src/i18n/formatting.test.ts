import {
  formatBadgeCount,
  formatCents,
  formatDayLabel,
  formatDuration,
  formatListTimestamp,
} from "./formatting";
import { i18n } from "./i18n";
import { setLanguage } from "./languageStore";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-03-13T10:00:00") });
  setLanguage("en");
});

afterEach(() => jest.useRealTimers());

test.each([
  ["2027-03-13T00:05:00", "12:05 AM", "Today"],
  ["2027-03-12T23:59:00", "Yesterday", "Yesterday"],
  ["2027-03-07T08:00:00", "Sun", "Sunday"],
  ["2027-03-06T23:00:00", "Mar 6", "March 6"],
  ["2026-12-31T08:00:00", "Dec 31, 2026", "December 31, 2026"],
  ["2027-03-15T08:00:00", "Mar 15", "March 15"],
])(
  "%s is labelled by its age in calendar days",
  (timestamp, expectedListTimestamp, expectedDayLabel) => {
    expect(formatListTimestamp(timestamp)).toBe(expectedListTimestamp);
    expect(formatDayLabel(timestamp)).toBe(expectedDayLabel);
  },
);

test.each([
  [-1, "0:00"],
  [14.9, "0:14"],
  [600, "10:00"],
  [3661, "1:01:01"],
])("%d seconds are formatted as %s", (durationSeconds, expected) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});

test("a badge count is capped at 99", () => {
  expect([99, 100].map(formatBadgeCount)).toEqual(["99", "99+"]);
});

test("cents are formatted as US dollars", () => {
  expect([999, -6].map(formatCents)).toEqual(["$9.99", "-$0.06"]);
});

test("an Arabic amount has no Latin letter to reverse its sentence", () => {
  setLanguage("ar");

  expect(formatCents(150)).toMatch(/^\P{L}+\$$/u);
});

test("Arabic uses the same digits in durations and translations", () => {
  setLanguage("ar");

  expect(formatDuration(65)).toBe("١:٠٥");
  expect(i18n.t("messages:unreadCount", { count: 3 })).toBe(
    "٣ رسائل غير مقروءة",
  );
});
