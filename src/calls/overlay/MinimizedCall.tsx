import { useTranslation } from "react-i18next";

import { getParties } from "../call";
import { setMinimized } from "../callActions";
import { selectCurrentCall, selectHasVideo, useCallStore } from "../callStore";
import { FloatingWindow } from "./FloatingWindow";
import { MinimizedCallAvatar } from "./MinimizedCallAvatar";
import { getFeaturedPeer, PeerTile } from "./PeerTile";

const VIDEO_SIZE = { width: 124, height: 168 };
const AVATAR_SIZE = { width: 76, height: 76 };

/** Renders nothing unless the user has dialed or answered a call. */
export function MinimizedCall() {
  const { t } = useTranslation("calls");
  const call = useCallStore(selectCurrentCall);
  const pendingCallee = useCallStore((state) => state.pendingCall?.callee);
  const hasVideo = useCallStore(selectHasVideo);
  const party = pendingCallee ?? (call && getParties(call)[0]);
  const videoPeer = hasVideo && call && getFeaturedPeer(call);

  if (!party) return null;
  return (
    <FloatingWindow
      size={videoPeer ? VIDEO_SIZE : AVATAR_SIZE}
      label={t("actions.returnToCall")}
      onPress={() => setMinimized(false)}
    >
      {videoPeer ? (
        <PeerTile call={call} peer={videoPeer} size="small" />
      ) : (
        <MinimizedCallAvatar party={party} />
      )}
    </FloatingWindow>
  );
}
