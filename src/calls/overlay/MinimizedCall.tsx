import { useTranslation } from "react-i18next";

import type { Call } from "../call";
import { setMinimized } from "../callActions";
import { selectHasVideo, useCallStore } from "../callStore";
import { FloatingWindow } from "./FloatingWindow";
import { MinimizedCallAvatar } from "./MinimizedCallAvatar";
import { getFeaturedPeer, PeerTile } from "./PeerTile";

const VIDEO_SIZE = { width: 124, height: 168 };
const AVATAR_SIZE = { width: 76, height: 76 };

export function MinimizedCall({ call }: { call: Call }) {
  const { t } = useTranslation("calls");
  const videoPeer = useCallStore(selectHasVideo) && getFeaturedPeer(call);

  return (
    <FloatingWindow
      size={videoPeer ? VIDEO_SIZE : AVATAR_SIZE}
      label={t("actions.returnToCall")}
      onPress={() => setMinimized(false)}
    >
      {videoPeer ? (
        <PeerTile call={call} peer={videoPeer} size="small" />
      ) : (
        <MinimizedCallAvatar call={call} />
      )}
    </FloatingWindow>
  );
}
