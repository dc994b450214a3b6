import type { VideoViewProps } from "../../services/WebRtc";
import { useCallStore } from "../callStore";
import { useMediaStore } from "../mediaStore";

export function useLocalVideo(): VideoViewProps | null {
  const track = useMediaStore((state) => state.localVideoTrack);
  const isMirrored = useCallStore((state) => state.camera === "frontCamera");
  return track && { track, isMirrored };
}
