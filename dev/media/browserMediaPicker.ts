import type { MediaPicker, PickedFile } from "../../src/services/MediaPicker";
import { systemMediaPicker } from "../../src/services/native/systemMediaPicker";

/** In a browser, expo-image-picker reports seconds instead of milliseconds. */
function convertDurations(files: PickedFile[]): PickedFile[] {
  return files.map((file) => ({
    ...file,
    durationMs: file.durationMs && file.durationMs * 1000,
  }));
}

export const browserMediaPicker: MediaPicker = {
  ...systemMediaPicker,
  pickFromLibrary: (maxCount) =>
    systemMediaPicker.pickFromLibrary(maxCount).then(convertDurations),
  captureWithCamera: (kind) =>
    systemMediaPicker.captureWithCamera(kind).then(convertDurations),
};
