import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import { type Browser, expect, type Page } from "@playwright/test";

import { createUser, emitEvent, type Session } from "../harness/api";
import { test as baseTest } from "../harness/fixtures";
import { launchOptions } from "../harness/launchOptions";

const FAKE_MEDIA_ARGUMENTS = [
  "--use-fake-ui-for-media-stream",
  "--use-fake-device-for-media-stream",
  "--autoplay-policy=no-user-gesture-required",
  "--allow-loopback-in-peer-connection",
  "--disable-features=WebRtcHideLocalIpsWithMdns",
];
export const SAMPLE_RATE_HZ = 8_000;
const PRESENT_LEVEL_DB = -45;
const ABSENT_LEVEL_DB = -60;

/** Something in a call that sends a constant tone. */
interface AudioDevice {
  frequencyHz: number;
  measureLevelDb(frequencyHz: number): Promise<number>;
}

export interface CallDevice extends AudioDevice {
  page: Page;
  session: Session;
}

export function createToneFile(filePath: string, frequencyHz: number): void {
  const source = `aevalsrc=0.3*sin(2*PI*${frequencyHz}*t):s=${SAMPLE_RATE_HZ}:d=180`;
  execFileSync("ffmpeg", [
    "-v",
    "error",
    "-f",
    "lavfi",
    "-i",
    source,
    filePath,
  ]);
}

/** Noise suppression would treat a constant tone as noise. */
function disableAudioProcessing() {
  // about:blank has no media devices.
  if (!navigator.mediaDevices) return;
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
      createToneFile(tonePath, frequencyHz);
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
        devSettings: { callMedia: "real" },
        preparePage: (newPage) => newPage.addInitScript(disableAudioProcessing),
      });
      return {
        page,
        session,
        frequencyHz,
        measureLevelDb: (toneHz) => measureLevelDb(page, toneHz),
      };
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

export function expectAudible(speaker: AudioDevice, listener: AudioDevice) {
  return expect
    .poll(() => listener.measureLevelDb(speaker.frequencyHz))
    .toBeGreaterThan(PRESENT_LEVEL_DB);
}

export function expectInaudible(speaker: AudioDevice, listener: AudioDevice) {
  return expect
    .poll(() => listener.measureLevelDb(speaker.frequencyHz))
    .toBeLessThan(ABSENT_LEVEL_DB);
}

export function pressButton({ page }: CallDevice, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

export async function expectMutuallyAudible(...devices: AudioDevice[]) {
  for (const speaker of devices) {
    const listeners = devices.filter((device) => device !== speaker);
    await Promise.all(
      listeners.map((listener) => expectAudible(speaker, listener)),
    );
  }
}

/** The app of the caller's session takes the call over, as if it had dialed. Returns the call's id. */
export async function inviteUser(
  caller: Session,
  callee: Session,
  { callId = randomUUID(), kind = "app_voice" } = {},
) {
  await emitEvent(caller, "call:invite", {
    callId,
    kind,
    calleeId: callee.user.id,
  });
  return callId;
}

export async function connectCall(caller: CallDevice, callee: CallDevice) {
  const callId = await inviteUser(caller.session, callee.session);
  await pressButton(callee, "Answer");
  await expectMutuallyAudible(caller, callee);
  return callId;
}
