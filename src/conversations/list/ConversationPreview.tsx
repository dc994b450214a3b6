import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { DeliveryStatusIcon } from "../../messages/DeliveryStatusIcon";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { UserText } from "../../ui/UserText";
import type { Preview } from "./usePreview";

interface ConversationPreviewProps {
  preview: Preview;
  /** A formatted version of `preview.text`. */
  children?: ReactNode;
}

export function ConversationPreview({
  preview,
  children,
}: ConversationPreviewProps) {
  const { status, prefix, prefixTone, icon, text, tone } = preview;
  return (
    <View style={styles.preview}>
      {status && <DeliveryStatusIcon status={status} />}
      {prefix !== undefined && (
        <Text
          variant="secondary"
          tone={prefixTone ?? tone}
          numberOfLines={1}
          style={styles.prefix}
        >
          {prefix}
        </Text>
      )}
      {icon && (
        <Icon
          icon={icon}
          size={16}
          weight="fill"
          tone={tone === "default" ? "accent" : tone}
        />
      )}
      <UserText
        text={text}
        variant="secondary"
        tone={tone}
        numberOfLines={1}
        style={styles.text}
      >
        {children}
      </UserText>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  prefix: { maxWidth: "50%", flexShrink: 0 },
  text: { flex: 1 },
});
