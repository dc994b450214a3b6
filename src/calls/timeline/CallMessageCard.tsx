import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useConversation } from "../../conversations/data/useConversation";
import { formatDuration } from "../../i18n/formatting";
import { BubblePressable } from "../../messages/bubble/BubblePressable";
import type { Message } from "../../messages/data/types";
import { IconCircle } from "../../ui/IconCircle";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { useStartCall } from "../useStartCall";
import {
  describeCallMessage,
  isMissedCallMessage,
} from "./describeCallMessage";

/** A call in a conversation's timeline. Pressing it calls back. */
export function CallMessageCard({ message }: { message: Message }) {
  const { t } = useTranslation("calls");
  const startCall = useStartCall();
  const peer = useConversation(message.conversationId).conversation?.peer;
  const { call } = message;
  if (!call) return null;

  const isMissed = isMissedCallMessage(message);
  const details = {
    answered: formatDuration(call.durationSeconds),
    declined: t("outcomes.declined"),
    missed: t(isMissed ? "history.callBackHint" : "outcomes.unanswered"),
  };

  return (
    <BubblePressable
      onPress={
        peer
          ? () => startCall(peer, call.isVideo ? "app_video" : "app_voice")
          : undefined
      }
      style={styles.card}
    >
      <IconCircle
        icon={call.isVideo ? VideoCameraIcon : PhoneIcon}
        size={40}
        hue={isMissed ? "danger" : "accent"}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{describeCallMessage(message)}</Text>
        <Text variant="secondary">{details[call.outcome]}</Text>
      </View>
    </BubblePressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: spacing.xxs,
  },
  texts: { flexShrink: 1, paddingEnd: spacing.md },
});
