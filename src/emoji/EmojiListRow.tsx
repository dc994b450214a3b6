import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SectionLabel } from "../ui/SectionLabel";
import { spacing } from "../ui/theme/tokens";
import { EmojiButton } from "./EmojiButton";
import type { EmojiRow } from "./emojiRows";
import { addRecentEmoji, useSkinTone } from "./emojiStore";
import { applySkinTone } from "./skinTones";

/** Headings have this height too, so a row's offset follows from its index. */
export const ROW_HEIGHT = 48;

interface EmojiListRowProps {
  row: EmojiRow;
  cellWidth: number;
  onSelect: (emoji: string) => void;
}

export const EmojiListRow = memo(function EmojiListRow({
  row,
  cellWidth,
  onSelect,
}: EmojiListRowProps) {
  const { t } = useTranslation("emoji");
  const skinTone = useSkinTone();

  return (
    <View style={styles.row}>
      {row.type === "heading" ? (
        <SectionLabel
          title={t(`categories.${row.titleKey}`)}
          style={styles.heading}
        />
      ) : (
        row.emojis.map((emoji) => (
          <View key={emoji} style={[styles.cell, { width: cellWidth }]}>
            <EmojiButton
              emoji={applySkinTone(emoji, skinTone)}
              onPress={(variant) => {
                onSelect(variant);
                addRecentEmoji(emoji);
              }}
            />
          </View>
        ))
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
  },
  heading: { paddingHorizontal: spacing.sm, paddingTop: spacing.md },
  cell: { alignItems: "center" },
});
