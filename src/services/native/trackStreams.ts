/**
 * `RTCView` draws a stream, not a track. The stream must be released before its track: on Android,
 * releasing a stream that contains a disposed track throws on WebRTC's thread and crashes the app.
 * A view unmounts later than that, so the owner of the track releases the stream.
 */

import { MediaStream, type MediaStreamTrack } from "react-native-webrtc";

const streamsByTrack = new WeakMap<MediaStreamTrack, MediaStream>();

export function getTrackStreamUrl(track: MediaStreamTrack): string {
  const stream = streamsByTrack.get(track) ?? new MediaStream([track]);
  streamsByTrack.set(track, stream);
  return stream.toURL();
}

/** Leaves `track` itself open. */
export function releaseTrackStream(track: MediaStreamTrack): void {
  streamsByTrack.get(track)?.release(false);
}
