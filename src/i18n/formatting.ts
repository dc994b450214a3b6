import dayjs from "dayjs";

import { i18n } from "./i18n";
import { getDateTimeFormat, getNumberFormat } from "./intlFormats";
import { LANGUAGES } from "./languages";
import { getLanguage } from "./languageStore";

/** An ISO 8601 string, epoch milliseconds or a Date. */
type Timestamp = string | number | Date;

const DAYS_PER_WEEK = 7;
const MAX_BADGE_COUNT = 99;

function formatTimestamp(
  timestamp: Timestamp,
  options: Intl.DateTimeFormatOptions,
): string {
  return getDateTimeFormat(options).format(dayjs(timestamp).toDate());
}

/** A label starts with a capital, also where weekdays and months otherwise do not. */
function capitalizeLabel(label: string): string {
  return label.charAt(0).toUpperCase() + label.slice(1);
}

function getElapsedDayCount(timestamp: Timestamp): number {
  return dayjs().startOf("day").diff(dayjs(timestamp).startOf("day"), "day");
}

function formatYear(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, { year: "numeric" });
}

function formatDay(timestamp: Timestamp, width: "short" | "long"): string {
  const elapsedDayCount = getElapsedDayCount(timestamp);
  if (elapsedDayCount === 1) {
    return i18n.t("yesterday");
  }
  if (elapsedDayCount > 1 && elapsedDayCount < DAYS_PER_WEEK) {
    return capitalizeLabel(formatTimestamp(timestamp, { weekday: width }));
  }
  // Compares formatted years, because the Persian year starts in March.
  const isCurrentYear = formatYear(timestamp) === formatYear(Date.now());
  return formatTimestamp(timestamp, {
    day: "numeric",
    month: width,
    ...(!isCurrentYear && { year: "numeric" }),
  });
}

export function formatTime(timestamp: Timestamp): string {
  return formatTimestamp(timestamp, { hour: "numeric", minute: "2-digit" });
}

/** Returns "9:40", "Yesterday", "Fri" or "2 Jan", by the age of `timestamp`. */
export function formatListTimestamp(timestamp: Timestamp): string {
  return getElapsedDayCount(timestamp) === 0
    ? formatTime(timestamp)
    : formatDay(timestamp, "short");
}

/** Returns "Today", "Yesterday", "Friday" or "2 January", by the age of `timestamp`. */
export function formatDayLabel(timestamp: Timestamp): string {
  return getElapsedDayCount(timestamp) === 0
    ? i18n.t("today")
    : formatDay(timestamp, "long");
}

/** Returns "January 2027". */
export function formatMonth(timestamp: Timestamp): string {
  return capitalizeLabel(
    formatTimestamp(timestamp, { month: "long", year: "numeric" }),
  );
}

export function formatCount(count: number): string {
  return getNumberFormat().format(count);
}

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT
    ? `${formatCount(MAX_BADGE_COUNT)}+`
    : formatCount(count);
}

/** Returns m:ss, or h:mm:ss from one hour. */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSeconds));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const paddedFormat = getNumberFormat({ minimumIntegerDigits: 2 });
  const seconds = paddedFormat.format(totalSeconds % 60);
  return hours > 0
    ? `${formatCount(hours)}:${paddedFormat.format(minutes)}:${seconds}`
    : `${formatCount(minutes)}:${seconds}`;
}

export function formatCents(cents: number): string {
  // "US$" would read "$US" from right to left. Elsewhere it sets US dollars apart from local dollars and pesos.
  const isRtl = LANGUAGES[getLanguage()].direction === "rtl";
  const amount = getNumberFormat({ style: "currency", currency: "USD" }).format(
    cents / 100,
  );
  return isRtl ? amount.replace("US$", "$") : amount;
}
