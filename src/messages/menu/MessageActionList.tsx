import { ArrowBendUpLeftIcon } from "phosphor-react-native/src/icons/ArrowBendUpLeft";
import { ArrowBendUpRightIcon } from "phosphor-react-native/src/icons/ArrowBendUpRight";
import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";

import { useDirection } from "../../i18n/direction";
import { openReportSheet } from "../../moderation/reportStore";
import { ActionRow } from "../../ui/overlays/ActionRow";
import type { SheetAction } from "../../ui/overlays/actionSheetStore";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii } from "../../ui/theme/tokens";
import { useConversationContext } from "../ConversationContext";
import type { Message } from "../data/types";
import { copyText } from "../text/copyText";
import {
  canDeleteForAll,
  listMessageActions,
  type MessageAction,
} from "./listMessageActions";
import { requestDeletion, requestDiscard } from "./requestDeletion";

const LIST_WIDTH = 232;

interface MessageActionListProps {
  message: Message;
  onClose: () => void;
}

export function MessageActionList({
  message,
  onClose,
}: MessageActionListProps) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isRtl = useDirection() === "rtl";
  const context = useConversationContext();
  const { setState } = context.interactionStore;
  const text = message.body ?? "";

  const definitions: Record<MessageAction, Omit<SheetAction, "label">> = {
    reply: {
      icon: isRtl ? ArrowBendUpRightIcon : ArrowBendUpLeftIcon,
      onPress: () => setState({ composerMode: { type: "reply", message } }),
    },
    copy: { icon: CopyIcon, onPress: () => void copyText(text) },
    edit: {
      icon: PencilSimpleIcon,
      onPress: () =>
        setState({ composerMode: { type: "edit", message, text } }),
    },
    forward: {
      icon: isRtl ? ArrowBendUpLeftIcon : ArrowBendUpRightIcon,
      onPress: () => setState({ overlayType: "forward" }),
    },
    reactions: {
      icon: SmileyIcon,
      onPress: () => setState({ overlayType: "reactions" }),
    },
    readBy: {
      icon: ChecksIcon,
      onPress: () => setState({ overlayType: "readBy" }),
    },
    report: {
      icon: FlagIcon,
      onPress: () =>
        openReportSheet({
          type: "message",
          id: message.id,
          authorId: message.senderId,
        }),
    },
    delete: {
      icon: TrashIcon,
      isDestructive: true,
      onPress: () =>
        message.sequence === null
          ? void requestDiscard(message)
          : requestDeletion(message, canDeleteForAll(message, context)),
    },
  };

  return (
    <ScrollView
      bounces={false}
      style={[styles.list, { width: LIST_WIDTH * fontScale }]}
    >
      {listMessageActions(message, context).map((action) => (
        <ActionRow
          key={action}
          {...definitions[action]}
          label={t(`actions.${action}`)}
          onPress={() => {
            onClose();
            definitions[action].onPress();
          }}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    flexGrow: 0,
    maxWidth: "100%",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
