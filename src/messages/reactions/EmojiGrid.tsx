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
import { SearchField } from "../../ui/SearchField";
import { SectionLabel } from "../../ui/SectionLabel";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { EmojiButton } from "./EmojiButton";
import { EMOJI_CATEGORIES, listEmoji } from "./emojiCategories";

const MIN_CELL_WIDTH = 46;

/** Every emoji by category, as the content of a full-height sheet. */
export function EmojiGrid({ onSelect }: { onSelect: (emoji: string) => void }) {
  const { t } = useTranslation(["messages", "common"]);
  const [selectedSlug, setSelectedSlug] =
    useState<(typeof EMOJI_CATEGORIES)[number]["slug"]>("smileys_emotion");
  const [searchText, setSearchText] = useState("");
  const isSearching = searchText.trim() !== "";
  const insets = useSafeAreaInsets();
  const gridWidth = useSafeAreaFrame().width - 2 * spacing.sm;
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_CELL_WIDTH));

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("common:search")}
        style={styles.search}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.categories}
        contentContainerStyle={styles.content}
      >
        {EMOJI_CATEGORIES.map(({ slug, icon }) => (
          <IconButton
            key={slug}
            icon={icon}
            label={t(`reactions.categories.${slug}`)}
            hue={!isSearching && slug === selectedSlug ? "accent" : "neutral"}
            isSelected={!isSearching && slug === selectedSlug}
            onPress={() => {
              setSelectedSlug(slug);
              setSearchText("");
            }}
          />
        ))}
      </ScrollView>
      <BottomSheetFlatList
        key={`${selectedSlug}:${columnCount}`}
        data={listEmoji(selectedSlug, searchText)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text tone="muted" align="center" style={styles.empty}>
            {t("reactions.noResults")}
          </Text>
        }
        numColumns={columnCount}
        keyExtractor={(emoji: string) => emoji}
        renderItem={({ item }: { item: string }) => (
          <View style={[styles.cell, { width: gridWidth / columnCount }]}>
            <EmojiButton emoji={item} onPress={onSelect} />
          </View>
        )}
        ListHeaderComponent={
          isSearching ? undefined : (
            <SectionLabel
              title={t(`reactions.categories.${selectedSlug}`)}
              style={styles.label}
            />
          )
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
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  empty: { padding: spacing.xxxl },
  categories: { flexGrow: 0, flexShrink: 0, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.sm },
  label: { padding: spacing.sm },
  cell: { alignItems: "center", paddingVertical: spacing.xxs },
});
