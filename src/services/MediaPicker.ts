import type { LocalFile } from "./Files";

export interface PickedFile extends LocalFile {
  kind: "image" | "animation" | "video" | "file";
  width?: number;
  height?: number;
  durationMs?: number;
}

/** Each method resolves with temporary copies, and with none if the user cancels. Photos are resized. */
export interface MediaPicker {
  pickFromLibrary(maxCount: number): Promise<PickedFile[]>;
  /** Needs the camera permission, and the microphone permission for a video. */
  captureWithCamera(kind: "image" | "video"): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
  pickSquarePhoto(source: "camera" | "library"): Promise<PickedFile[]>;
}
