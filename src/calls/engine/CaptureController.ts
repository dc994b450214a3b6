import { Mutex } from "async-mutex";

import type {
  CaptureDevice,
  CaptureSource,
  MediaTrack,
  WebRtc,
} from "../../services/WebRtc";

interface CaptureListeners {
  onTrackChange: (track: MediaTrack | null) => void;
  onError: () => void;
}

/** Keeps one capture source open, also when the choice changes while a device is opening. */
export class CaptureController {
  // A phone cannot open one camera until the other is closed.
  private readonly mutex = new Mutex();
  private source: CaptureSource | null = null;
  private device: CaptureDevice | null = null;

  constructor(
    private readonly webRtc: WebRtc,
    private readonly listeners: CaptureListeners,
  ) {}

  get track(): MediaTrack | null {
    return this.device?.track ?? null;
  }

  setSource(source: CaptureSource | null): void {
    if (source === this.source) return;
    this.close();
    this.source = source;
    void this.mutex.runExclusive(() => this.openDevice(source));
  }

  close(): void {
    this.device?.close();
    this.device = null;
    this.source = null;
  }

  private async openDevice(source: CaptureSource | null): Promise<void> {
    if (source !== this.source || this.device) return;
    try {
      const device = source && (await this.webRtc.openDevice(source));
      if (source === this.source) {
        this.device = device;
        this.listeners.onTrackChange(this.track);
      } else {
        device?.close();
      }
    } catch {
      if (source === this.source) this.listeners.onError();
    }
  }
}
