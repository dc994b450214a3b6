import { useTranslation } from "react-i18next";

import {
  type Call,
  getParties,
  isSendingVideo,
  type Participant,
} from "../call";
import { getPeerStatus } from "../callStatus";
import { useMediaStore } from "../mediaStore";
import { usePartyNames } from "../partyNames";
import { ParticipantTile, type TileSize } from "./ParticipantTile";

/** The peer that a window with room for only one shows. */
export function getFeaturedPeer(call: Call): Participant | undefined {
  const peers = getParties(call);
  return peers.find((peer) => isSendingVideo(peer, call)) ?? peers[0];
}

export function PeerTile({
  call,
  peer,
  size,
}: {
  call: Call;
  peer: Participant;
  size: TileSize;
}) {
  const { t } = useTranslation("calls");
  const name = usePartyNames([peer]);
  const status = useMediaStore((state) =>
    getPeerStatus(call, peer, state.connectionStatuses),
  );
  const track = useMediaStore((state) => state.remoteVideoTracks[peer.id]);
  // A bridge mixes its audio, so the speaker is known only when there is one peer.
  const audioSourceId =
    call.bridgeId && getParties(call).length === 1 ? call.bridgeId : peer.id;
  const isSpeaking = useMediaStore((state) =>
    state.speakingIds.includes(audioSourceId),
  );
  const isConnected = status === "connected";

  return (
    <ParticipantTile
      party={peer}
      name={name}
      status={isConnected ? null : t(`status.${status}`)}
      isMuted={peer.isMuted}
      isSpeaking={isSpeaking && isConnected && !call.ownParticipant.isHeld}
      video={
        track && isConnected && isSendingVideo(peer, call)
          ? { track, allowsPictureInPicture: peer === getFeaturedPeer(call) }
          : null
      }
      size={size}
    />
  );
}
