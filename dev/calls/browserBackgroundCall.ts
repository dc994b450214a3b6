import type { BackgroundCall } from "../../src/services/BackgroundCall";

/** A browser keeps a call running in a hidden tab by itself. */
export const browserBackgroundCall: BackgroundCall = {
  canUseCamera: true,
  startService() {},
  stopService() {},
  setPictureInPictureEnabled() {},
  subscribeToPictureInPicture: () => () => undefined,
};
