import { useSessionStore } from "../../auth/sessionStore";
import { getDisplayName } from "../../friends/getDisplayName";
import { formatDayLabel, formatTime } from "../../i18n/formatting";
import { i18n } from "../../i18n/i18n";
import { joinDetails } from "../../i18n/joinDetails";
import type { ViewerItem } from "./mediaViewerStore";

/** Returns the texts of the viewer's header, and their `summary` for screen readers. */
export function describeViewerItem({ media, sender, createdAt }: ViewerItem) {
  const isOutgoing = sender?.id === useSessionStore.getState().session?.user.id;
  const senderName =
    sender &&
    (isOutgoing ? i18n.t("you", { ns: "messages" }) : getDisplayName(sender));
  const timestamp =
    createdAt &&
    joinDetails([formatDayLabel(createdAt), formatTime(createdAt)]);
  const kindName = i18n.t(`kinds.${media.kind}`, { ns: "media" });

  return {
    senderName,
    timestamp,
    summary: joinDetails([kindName, senderName, timestamp]),
  };
}
