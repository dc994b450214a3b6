import { useRecyclingState } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LinkedText } from "../../messages/text/LinkedText";
import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_SIZE, spacing } from "../../ui/theme/tokens";
import type { Post } from "../data/types";

const COLLAPSED_LINE_COUNT = 8;
// More characters than COLLAPSED_LINE_COUNT lines hold on the widest phone.
const MAX_UNCOLLAPSED_LENGTH = 480;

export function PostBody({ post: { id, body } }: { post: Post }) {
  const { t } = useTranslation("channels");
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
  const isLong =
    body.length > MAX_UNCOLLAPSED_LENGTH ||
    body.split("\n").length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;

  return (
    <View>
      <LinkedText
        text={body}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      />
      {isCollapsed && (
        <ScalePressable
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        >
          <Text variant="secondaryStrong" tone="accent">
            {t("post.readMore")}
          </Text>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expandButton: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: "flex-start",
    justifyContent: "center",
    marginVertical: -spacing.sm,
  },
});
