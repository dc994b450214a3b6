import { format } from "node:util";

/** Bottom sheets and FlashList log these under Jest whatever the app does. */
const LIBRARY_WARNING_PATTERNS = [
  /^\[Reanimated\] Dependencies should only be used on the web/,
  /^Couldn't find the scrollable node handle id/,
  /^An update to (ViewHolderCollection|ForwardRef\(FlashList\)) inside a test/,
];

for (const level of ["warn", "error"] as const) {
  const writeLog = console[level].bind(console);
  console[level] = (...values) => {
    const message = format(...values);
    if (!LIBRARY_WARNING_PATTERNS.some((pattern) => pattern.test(message))) {
      writeLog(...values);
    }
  };
}
