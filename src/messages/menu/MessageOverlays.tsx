import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useCurrentUser } from "../../auth/sessionStore";
import { Sheet } from "../../ui/overlays/Sheet";
import { useConversationContext } from "../ConversationContext";
import type { Message } from "../data/types";
import { ForwardForm } from "../forwarding/ForwardForm";
import type { MessageOverlayType } from "../interactionStore";
import { EmojiGrid } from "../reactions/EmojiGrid";
import { toggleReaction } from "../reactions/toggleReaction";
import { MessageMemberList } from "./MessageMemberList";
import { MessageMenu } from "./MessageMenu";

/** The menu of the selected message, and the sheets that it opens. */
export function MessageOverlays({
  messages,
}: {
  messages: readonly Message[];
}) {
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
    isFullHeight: true,
  });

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
      <Sheet {...getSheetProps("emojiPicker")} title={t("reactions.title")}>
        <EmojiGrid onSelect={selectEmoji} />
      </Sheet>
      <Sheet {...getSheetProps("forward")} title={t("forwarding.title")}>
        <ForwardForm message={message} onForwarded={closeOverlay} />
      </Sheet>
      <Sheet {...getSheetProps("readBy")} title={t("actions.readBy")}>
        <MessageMemberList message={message} groupBy="receipt" />
      </Sheet>
      <Sheet {...getSheetProps("reactions")} title={t("actions.reactions")}>
        <MessageMemberList message={message} groupBy="reaction" />
      </Sheet>
    </>
  );
}
