import type { PropsWithChildren } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii } from "../../ui/theme/tokens";
import { BUBBLE_INSET } from "./bubbleLayout";
import { BubblePressable } from "./BubblePressable";

const LAST_IN_GROUP_RADIUS = 6;

interface BubbleFrameProps {
  isOutgoing: boolean;
  isLastInGroup: boolean;
  style?: StyleProp<ViewStyle>;
}

export function BubbleFrame({
  isOutgoing,
  isLastInGroup,
  style,
  children,
}: PropsWithChildren<BubbleFrameProps>) {
  const styles = useStyles();
  return (
    <BubblePressable
      // An accessible container hides the controls inside it from VoiceOver.
      accessible={false}
      style={[
        styles.frame,
        isOutgoing ? styles.outgoing : styles.incoming,
        isLastInGroup &&
          (isOutgoing ? styles.lastOutgoing : styles.lastIncoming),
        style,
      ]}
    >
      {children}
    </BubblePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { maxWidth: "80%", padding: BUBBLE_INSET, borderRadius: radii.bubble },
  incoming: { backgroundColor: colors.incomingBubble },
  outgoing: { backgroundColor: colors.outgoingBubble },
  lastIncoming: { borderBottomStartRadius: LAST_IN_GROUP_RADIUS },
  lastOutgoing: { borderBottomEndRadius: LAST_IN_GROUP_RADIUS },
}));
