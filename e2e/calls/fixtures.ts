import { execFileSync } from "node:child_process";

import { type Browser, expect, type Page } from "@playwright/test";

import { createUser, type Session } from "../harness/api";
import { test as baseTest } from "../harness/fixtures";
import { launchOptions } from "../harness/launchOptions";

const FAKE_MEDIA_ARGUMENTS = [
  "--use-fake-ui-for-media-stream",
  "--use-fake-device-for-media-stream",
  "--autoplay-policy=no-user-gesture-required",
  "--allow-loopback-in-peer-connection",
  "--disable-features=WebRtcHideLocalIpsWithMdns",
];
const PRESENT_LEVEL_DB = -45;
const ABSENT_LEVEL_DB = -60;

/** A signed-in app whose microphone plays a constant tone. */
export interface CallDevice {
  page: Page;
  session: Session;
  frequencyHz: number;
}

/** Noise suppression would treat a constant tone as noise. */
function disableAudioProcessing() {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(
    navigator.mediaDevices,
  );
  navigator.mediaDevices.getUserMedia = ({ audio, video }) =>
    getUserMedia({
      video,
      audio: audio && {
        autoGainControl: false,
        echoCancellation: false,
        noiseSuppression: false,
      },
    });
}

export const test = baseTest.extend<{
  openCallDevice: (
    displayName: string,
    frequencyHz: number,
  ) => Promise<CallDevice>;
}>({
  // The fake microphone is a launch argument, so each device needs its own browser.
  async openCallDevice({ playwright, openApp }, provideFixture, testInfo) {
    const browsers: Browser[] = [];
    await provideFixture(async (displayName, frequencyHz) => {
      const tonePath = testInfo.outputPath(`${frequencyHz}.wav`);
      const source = `aevalsrc=0.5*sin(2*PI*${frequencyHz}*t):s=48000:d=5`;
      execFileSync("ffmpeg", [
        "-v",
        "error",
        "-f",
        "lavfi",
        "-i",
        source,
        tonePath,
      ]);
      const browser = await playwright.chromium.launch({
        ...launchOptions,
        args: [
          ...launchOptions.args,
          ...FAKE_MEDIA_ARGUMENTS,
          `--use-file-for-fake-audio-capture=${tonePath}`,
        ],
      });
      browsers.push(browser);
      const session = await createUser(displayName);
      const page = await openApp({
        browser,
        session,
        path: "/calls",
        preparePage: (newPage) => newPage.addInitScript(disableAudioProcessing),
      });
      return { page, session, frequencyHz };
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});

/** Returns the level of `frequencyHz` in the call audio that the page plays. */
function measureLevelDb(page: Page, frequencyHz: number): Promise<number> {
  return page.evaluate(async (frequency) => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, {
      fftSize: 4096,
      smoothingTimeConstant: 0,
    });
    for (const { srcObject } of document.querySelectorAll("audio")) {
      if (srcObject)
        context.createMediaStreamSource(srcObject).connect(analyser);
    }
    while (context.currentTime < 0.3) {
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    await context.close();
    return levels[
      Math.round((frequency * analyser.fftSize) / context.sampleRate)
    ];
  }, frequencyHz);
}

export function expectAudible(speaker: CallDevice, listener: CallDevice) {
  return expect
    .poll(() => measureLevelDb(listener.page, speaker.frequencyHz))
    .toBeGreaterThan(PRESENT_LEVEL_DB);
}

export function expectInaudible(speaker: CallDevice, listener: CallDevice) {
  return expect
    .poll(() => measureLevelDb(listener.page, speaker.frequencyHz))
    .toBeLessThan(ABSENT_LEVEL_DB);
}

export function pressButton({ page }: CallDevice, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}
