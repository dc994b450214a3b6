import which from "which";

const CHROMIUM_COMMANDS = [
  // It has no browser interface to start, so each context costs less.
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

function findChromium(): string {
  const executablePath = CHROMIUM_COMMANDS.map((command) =>
    which.sync(command, { nothrow: true }),
  ).find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set");
  }
  return executablePath;
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ["--disable-gpu", "--disable-quic"],
};
