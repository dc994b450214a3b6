import { useTranslation } from "react-i18next";

import type { Call } from "../call";
import { selectIsCameraActive, useCallStore } from "../callStore";
import { useMediaStore } from "../mediaStore";
import { ParticipantTile, type TileSize } from "./ParticipantTile";
import { useLocalVideo } from "./useLocalVideo";

export function SelfTile({ call, size }: { call: Call; size: TileSize }) {
  const { t } = useTranslation("calls");
  const isMuted = useCallStore((state) => state.isMuted);
  const isCameraActive = useCallStore(selectIsCameraActive);
  const isSpeaking = useMediaStore((state) => state.isUserSpeaking);
  const isVideoSuspended = useMediaStore((state) => state.isVideoSuspended);
  const video = useLocalVideo();
  const videoStatus =
    isCameraActive && isVideoSuspended ? t("status.videoPaused") : null;

  return (
    <ParticipantTile
      party={call.ownParticipant}
      name={t("you")}
      hasName={size !== "small"}
      status={call.ownParticipant.isHeld ? t("status.held") : videoStatus}
      isMuted={isMuted}
      isSpeaking={isSpeaking}
      video={video && { ...video, isOverlay: true }}
      size={size}
    />
  );
}
