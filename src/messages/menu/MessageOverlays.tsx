import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useCurrentUser } from "../../auth/sessionStore";
import { EmojiPicker } from "../../emoji/EmojiPicker";
import { Sheet } from "../../ui/overlays/Sheet";
import { useConversationContext } from "../ConversationContext";
import type { Message } from "../data/types";
import { ForwardForm } from "../forwarding/ForwardForm";
import type { MessageOverlayType } from "../interactionStore";
import { toggleReaction } from "../reactions/toggleReaction";
import { MessageMemberList } from "./MessageMemberList";
import { MessageMenu } from "./MessageMenu";

/** A sheet fits its content up to this many members, and fills the screen above it. */
const MAX_FITTED_MEMBER_COUNT = 12;

interface MessageOverlaysProps {
  messages: readonly Message[];
  memberCount: number;
}

/** The menu of the selected message, and the sheets that it opens. */
export function MessageOverlays({
  messages,
  memberCount,
}: MessageOverlaysProps) {
  const { t } = useTranslation("messages");
  const { id: userId } = useCurrentUser();
  const { interactionStore } = useConversationContext();
  const overlayType = useStore(interactionStore, (state) => state.overlayType);
  const anchorY = useStore(interactionStore, (state) => state.anchorY);
  const selectedMessageId = useStore(
    interactionStore,
    (state) => state.selectedMessageId,
  );
  const message = messages.find(({ id }) => id === selectedMessageId);

  const isContentDeleted =
    message?.deletedForAll === true && overlayType !== "menu";
  useEffect(() => {
    if (isContentDeleted) {
      interactionStore.setState({ overlayType: null });
    }
  }, [interactionStore, isContentDeleted]);

  if (!message) {
    return null;
  }

  const closeOverlay = () => interactionStore.setState({ overlayType: null });
  const selectEmoji = (emoji: string) => {
    closeOverlay();
    toggleReaction(message, userId, emoji);
  };
  const getSheetProps = (type: MessageOverlayType) => ({
    isOpen: overlayType === type,
    onClose: closeOverlay,
  });
  const hasManyMembers = memberCount > MAX_FITTED_MEMBER_COUNT;

  return (
    <>
      {overlayType === "menu" && (
        <MessageMenu
          message={message}
          anchorY={anchorY}
          onReact={selectEmoji}
          onClose={closeOverlay}
        />
      )}
      <Sheet
        {...getSheetProps("emojiPicker")}
        isFullHeight
        title={t("reactions.title")}
      >
        <EmojiPicker onSelect={selectEmoji} />
      </Sheet>
      <Sheet
        {...getSheetProps("forward")}
        isFullHeight
        title={t("forwarding.title")}
      >
        <ForwardForm message={message} onForwarded={closeOverlay} />
      </Sheet>
      <Sheet
        {...getSheetProps("readBy")}
        isFullHeight={hasManyMembers}
        title={t("actions.readBy")}
      >
        <MessageMemberList
          message={message}
          groupBy="receipt"
          isFullHeight={hasManyMembers}
        />
      </Sheet>
      <Sheet
        {...getSheetProps("reactions")}
        isFullHeight={hasManyMembers}
        title={t("actions.reactions")}
      >
        <MessageMemberList
          message={message}
          groupBy="reaction"
          isFullHeight={hasManyMembers}
        />
      </Sheet>
    </>
  );
}
