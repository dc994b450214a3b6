import type { CaptureDevice, MediaTrack } from "../../services/WebRtc";

interface CaptureControllerOptions {
  openDevice: () => Promise<CaptureDevice>;
  onOpen: () => void;
  onError: (error: unknown) => void;
}

/** Keeps a capture device open only while it is needed, also when that changes during opening. */
export class CaptureController {
  private device: CaptureDevice | null = null;
  private isNeeded = false;
  private isOpening = false;

  constructor(private readonly options: CaptureControllerOptions) {}

  get track(): MediaTrack | null {
    return this.device?.track ?? null;
  }

  setNeeded(isNeeded: boolean): void {
    if (isNeeded === this.isNeeded) return;
    this.isNeeded = isNeeded;
    if (!isNeeded) this.closeDevice();
    else if (!this.isOpening) void this.openDevice();
  }

  private async openDevice(): Promise<void> {
    this.isOpening = true;
    try {
      this.device = await this.options.openDevice();
    } catch (error) {
      if (this.isNeeded) this.options.onError(error);
      return;
    } finally {
      this.isOpening = false;
    }
    if (this.isNeeded) this.options.onOpen();
    else this.closeDevice();
  }

  private closeDevice(): void {
    this.device?.close();
    this.device = null;
  }
}
