import { BlurView } from "expo-blur";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCurrentUser } from "../../auth/sessionStore";
import { useAndroidBack } from "../../ui/overlays/useAndroidBack";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { durations, spacing } from "../../ui/theme/tokens";
import { applyOpacity } from "../../ui/theme/tones";
import { useTheme } from "../../ui/theme/useTheme";
import { useConversationContext } from "../ConversationContext";
import type { Message } from "../data/types";
import {
  QUICK_REACTIONS_HEIGHT,
  QuickReactions,
} from "../reactions/QuickReactions";
import { getUserReaction } from "../reactions/toggleReaction";
import { canRespond } from "./listMessageActions";
import { MessageActionList } from "./MessageActionList";
import { MessagePreview } from "./MessagePreview";

const GAP = spacing.sm;

interface MessageMenuProps {
  message: Message;
  anchorY: number;
  onReact: (emoji: string) => void;
  onClose: () => void;
}

/** Shows a copy of `message` at its position on screen, with reactions above and actions below. */
export function MessageMenu({
  message,
  anchorY,
  onReact,
  onClose,
}: MessageMenuProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { id: userId } = useCurrentUser();
  const context = useConversationContext();
  useAndroidBack(true, onClose);

  const canReact = canRespond(message, context);
  const paddingTop = insets.top + GAP;
  const spacerHeight = Math.max(
    0,
    anchorY - paddingTop - GAP - (canReact ? QUICK_REACTIONS_HEIGHT : 0),
  );

  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(durations.fadeMs)}
      style={StyleSheet.absoluteFill}
    >
      <BlurView intensity={40} tint={scheme} style={StyleSheet.absoluteFill} />
      <Pressable
        role="button"
        aria-label={t("close")}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View
        style={[
          styles.column,
          message.isOutgoing && styles.outgoing,
          { paddingTop, paddingBottom: insets.bottom + GAP },
        ]}
      >
        <View style={[styles.spacer, { height: spacerHeight }]} />
        {canReact && (
          <QuickReactions
            selectedEmoji={getUserReaction(message, userId)}
            onSelect={onReact}
            onShowAll={() =>
              context.interactionStore.setState({ overlayType: "emojiPicker" })
            }
          />
        )}
        <View aria-hidden style={styles.message}>
          <MessagePreview message={message} />
        </View>
        <MessageActionList message={message} onClose={onClose} />
      </View>
    </Animated.View>
  );
}

// When the column overflows, the spacer shrinks first, then the message, and the actions last.
const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: applyOpacity(colors.background, 0.82) },
  column: {
    flex: 1,
    alignItems: "flex-start",
    paddingHorizontal: spacing.gutter,
    pointerEvents: "box-none",
  },
  outgoing: { alignItems: "flex-end" },
  spacer: { flexShrink: 1_000_000 },
  message: {
    flexShrink: 1000,
    alignSelf: "stretch",
    marginVertical: GAP,
    pointerEvents: "none",
  },
}));
