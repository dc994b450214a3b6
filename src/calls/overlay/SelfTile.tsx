import { useTranslation } from "react-i18next";

import type { Call } from "../call";
import { selectIsCameraActive, useCallStore } from "../callStore";
import { useMediaStore } from "../mediaStore";
import { ParticipantTile, type TileSize } from "./ParticipantTile";
import { useLocalVideo } from "./useLocalVideo";

interface SelfTileProps {
  call: Call;
  size: TileSize;
  hasName: boolean;
}

export function SelfTile({ call, size, hasName }: SelfTileProps) {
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
      hasName={hasName}
      status={call.ownParticipant.isHeld ? t("status.held") : videoStatus}
      isMuted={isMuted}
      isSpeaking={isSpeaking}
      video={video && { ...video, isOverlay: true }}
      size={size}
    />
  );
}
