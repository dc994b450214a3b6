import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { IconButton } from "../../ui/IconButton";
import { SectionLabel } from "../../ui/SectionLabel";
import { spacing } from "../../ui/theme/tokens";
import { EmojiButton } from "./EmojiButton";
import { EMOJI_CATEGORIES, listEmoji } from "./emojiCategories";

const MIN_CELL_WIDTH = 46;

/** Every emoji by category, as the content of a full-height sheet. */
export function EmojiGrid({ onSelect }: { onSelect: (emoji: string) => void }) {
  const { t } = useTranslation("messages");
  const [selectedSlug, setSelectedSlug] =
    useState<(typeof EMOJI_CATEGORIES)[number]["slug"]>("smileys_emotion");
  const insets = useSafeAreaInsets();
  const gridWidth = useSafeAreaFrame().width - 2 * spacing.sm;
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_CELL_WIDTH));

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.categories}
        contentContainerStyle={styles.content}
      >
        {EMOJI_CATEGORIES.map(({ slug, icon }) => (
          <IconButton
            key={slug}
            icon={icon}
            label={t(`reactions.categories.${slug}`)}
            hue={slug === selectedSlug ? "accent" : "neutral"}
            isSelected={slug === selectedSlug}
            onPress={() => setSelectedSlug(slug)}
          />
        ))}
      </ScrollView>
      <BottomSheetFlatList
        key={`${selectedSlug}:${columnCount}`}
        data={listEmoji(selectedSlug)}
        numColumns={columnCount}
        keyExtractor={(emoji: string) => emoji}
        renderItem={({ item }: { item: string }) => (
          <View style={[styles.cell, { width: gridWidth / columnCount }]}>
            <EmojiButton emoji={item} onPress={onSelect} />
          </View>
        )}
        ListHeaderComponent={
          <SectionLabel
            title={t(`reactions.categories.${selectedSlug}`)}
            style={styles.label}
          />
        }
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  categories: { flexGrow: 0, flexShrink: 0, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.sm },
  label: { padding: spacing.sm },
  cell: { alignItems: "center", paddingVertical: spacing.xxs },
});
