/** expo-video-thumbnails has no browser implementation. */
export async function createVideoThumbnail(videoUri: string): Promise<string> {
  const video = document.createElement("video");
  await new Promise((resolve, reject) => {
    video.onseeked = resolve;
    video.onerror = reject;
    video.src = videoUri;
    // Seeking makes the browser decode a frame.
    video.currentTime = 0.001;
  });
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext("2d")?.drawImage(video, 0, 0);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: "image/jpeg" }),
  );
}
