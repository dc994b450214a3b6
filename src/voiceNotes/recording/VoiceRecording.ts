import { createStore } from "zustand";

import { i18n } from "../../i18n/i18n";
import { ensurePermission } from "../../permissions/ensurePermission";
import type { Services } from "../../services/Services";
import type { VoiceRecorder } from "../../services/VoiceAudio";
import { triggerHaptic } from "../../ui/haptics";
import { showToast } from "../../ui/overlays/toastStore";
import { acquireAudioSession, releaseAudioSession } from "../audioSession";
import { convertDbfsToLevel } from "../levels";
import { stopNote } from "../playback/playback";

export const MAX_DURATION_MS = 15 * 60 * 1000;
/** A shorter press is a tap, and a shorter recording is discarded. */
const MIN_DURATION_MS = 500;
const SAMPLE_INTERVAL_MS = 100;

/** The microphone is on while `held` (by a finger) and `locked` (hands-free). */
export type RecordingPhase =
  "idle" | "starting" | "held" | "locked" | "stopping" | "review";

interface RecordingState {
  phase: RecordingPhase;
  durationMs: number;
  levels: number[];
  /** The recorded file, in the `review` phase. */
  uri: string;
}

/** The state machine of one composer's recording. */
export class VoiceRecording {
  readonly store = createStore<RecordingState>(() => ({
    phase: "idle",
    durationMs: 0,
    levels: [],
    uri: "",
  }));
  /** What the gesture asked for while the recorder was starting. */
  private requestedPhase: "held" | "locked" | "idle" = "idle";
  private intervalId: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly recorder: VoiceRecorder,
    private readonly services: Pick<
      Services,
      "files" | "permissions" | "voiceAudio"
    >,
  ) {}

  async startRecording(): Promise<void> {
    if (!this.hasPhase("idle")) {
      return;
    }
    this.store.setState({ phase: "starting" });
    this.requestedPhase = "held";
    stopNote();
    const { permissions, voiceAudio } = this.services;
    try {
      const isGranted = await ensurePermission(permissions, "microphone", {
        title: i18n.t("permission.title", { ns: "voiceNotes" }),
        message: i18n.t("permission.message", { ns: "voiceNotes" }),
      });
      if (isGranted && (await acquireAudioSession(voiceAudio, "recording"))) {
        await this.startRecorder();
      } else {
        this.resetState();
      }
    } catch {
      this.failRecording();
    }
  }

  lockRecording(): void {
    if (this.requestedPhase === "held") {
      this.requestedPhase = "locked";
    }
    if (this.hasPhase("held")) {
      this.store.setState({ phase: "locked" });
    }
  }

  releaseButton(): void {
    if (
      this.hasPhase("held") &&
      this.recorder.getStatus().durationMillis >= MIN_DURATION_MS
    ) {
      void this.finishRecording();
    } else {
      this.lockRecording();
    }
  }

  async finishRecording(): Promise<void> {
    if (!this.hasPhase("held", "locked")) {
      return;
    }
    clearInterval(this.intervalId);
    const durationMs = Math.max(
      this.recorder.getStatus().durationMillis,
      this.store.getState().durationMs,
    );
    this.store.setState({ phase: "stopping", durationMs });
    try {
      await this.recorder.stop();
      releaseAudioSession(this.services.voiceAudio);
      if (
        this.requestedPhase !== "idle" &&
        durationMs >= MIN_DURATION_MS &&
        this.recorder.uri
      ) {
        this.store.setState({ phase: "review", uri: this.recorder.uri });
      } else {
        this.deleteFile(this.recorder.uri);
        this.resetState();
      }
    } catch {
      this.failRecording();
    }
  }

  async discardRecording(): Promise<void> {
    this.requestedPhase = "idle";
    if (this.hasPhase("review")) {
      const { uri } = this.store.getState();
      this.closeReview();
      this.deleteFile(uri);
    }
    await this.finishRecording();
  }

  /** Ends the review and leaves the file to the caller. */
  closeReview(): void {
    stopNote();
    this.resetState();
  }

  private deleteFile(uri: string | null): void {
    if (uri) {
      // After a failure the file stays in the cache directory, which the system clears.
      this.services.files.deleteTemporaryFile(uri).catch(() => undefined);
    }
  }

  private async startRecorder(): Promise<void> {
    // iOS suppresses haptics once recording has begun.
    triggerHaptic("longPress");
    await this.recorder.prepareToRecordAsync();
    this.recorder.record();
    this.intervalId = setInterval(
      () => this.sampleRecorder(),
      SAMPLE_INTERVAL_MS,
    );
    this.store.setState({
      phase: this.requestedPhase === "held" ? "held" : "locked",
    });
    if (this.requestedPhase === "idle") {
      await this.finishRecording();
    }
  }

  private sampleRecorder(): void {
    const { durationMillis: durationMs, metering } = this.recorder.getStatus();
    this.store.setState(({ levels }) => ({
      durationMs,
      levels: [...levels, convertDbfsToLevel(metering)],
    }));
    if (durationMs >= MAX_DURATION_MS) {
      showToast({
        message: i18n.t("voice_note_too_long", { ns: "errors" }),
        kind: "info",
      });
      void this.finishRecording();
    }
  }

  private failRecording(): void {
    if (this.requestedPhase !== "idle") {
      showToast({
        message: i18n.t("recordingFailed", { ns: "voiceNotes" }),
        kind: "error",
      });
    }
    releaseAudioSession(this.services.voiceAudio);
    this.resetState();
  }

  private resetState(): void {
    this.store.setState(this.store.getInitialState());
  }

  private hasPhase(...phases: RecordingPhase[]): boolean {
    return phases.includes(this.store.getState().phase);
  }
}
