import {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from "@gorhom/bottom-sheet";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { SearchField } from "../ui/SearchField";
import { NoResultsState } from "../ui/states/NoResultsState";
import { spacing } from "../ui/theme/tokens";
import { CategoryTabs } from "./CategoryTabs";
import type { EmojiCategoryId } from "./emojiCategories";
import { EmojiListRow, ROW_HEIGHT } from "./EmojiListRow";
import { buildCategoryRows, buildEmojiRows, type EmojiRow } from "./emojiRows";
import { useEmojiStore } from "./emojiStore";
import { SkinTonePicker } from "./SkinTonePicker";
import { useEmojiSearch } from "./useEmojiSearch";

const MIN_CELL_WIDTH = 46;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50 };

function getRowLayout(_rows: unknown, index: number) {
  return { index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT };
}

/** The content of a full-height sheet. `onSelect` receives the emoji in the user's skin tone. */
export function EmojiPicker({
  onSelect,
}: {
  onSelect: (emoji: string) => void;
}) {
  const { t } = useTranslation(["emoji", "common"]);
  const insets = useSafeAreaInsets();
  const gridWidth = useSafeAreaFrame().width - 2 * spacing.sm;
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_CELL_WIDTH));
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  // Read once, so that the rows do not move while the sheet closes.
  const [recentEmojis] = useState(() => useEmojiStore.getState().recentEmojis);
  const [visibleCategoryId, setVisibleCategoryId] = useState<EmojiCategoryId>();
  const [isChoosingSkinTone, setIsChoosingSkinTone] = useState(false);
  const [searchText, setSearchText] = useState("");
  const searchResults = useEmojiSearch(searchText);

  const rows = useMemo(
    () =>
      searchResults
        ? buildEmojiRows(searchResults, columnCount)
        : buildCategoryRows(recentEmojis, columnCount),
    [searchResults, recentEmojis, columnCount],
  );

  const updateVisibleCategory = useCallback(
    ({ viewableItems }: { viewableItems: { item: EmojiRow }[] }) =>
      setVisibleCategoryId(viewableItems[0]?.item.categoryId),
    [],
  );

  function scrollToCategory(categoryId: EmojiCategoryId) {
    const index = rows.findIndex((row) => row.categoryId === categoryId);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  // Another column count moves every category to another offset.
  const restoreVisibleCategory = useEffectEvent(() => {
    if (visibleCategoryId && !searchResults) {
      scrollToCategory(visibleCategoryId);
    }
  });
  useEffect(() => restoreVisibleCategory(), [columnCount]);

  return (
    <>
      <View style={styles.toolbar}>
        {!isChoosingSkinTone && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("common:search")}
            style={styles.search}
          />
        )}
        <SkinTonePicker
          isExpanded={isChoosingSkinTone}
          onToggle={() => setIsChoosingSkinTone(!isChoosingSkinTone)}
        />
      </View>
      {!searchResults && (
        <CategoryTabs
          selectedId={visibleCategoryId}
          onSelect={scrollToCategory}
        />
      )}
      {rows.length === 0 ? (
        <NoResultsState message={t("noResults")} />
      ) : (
        <BottomSheetFlatList
          ref={listRef}
          // Each search starts at the top.
          key={searchText}
          data={rows}
          renderItem={({ item }: { item: EmojiRow }) => (
            <EmojiListRow
              row={item}
              cellWidth={gridWidth / columnCount}
              onSelect={onSelect}
            />
          )}
          getItemLayout={getRowLayout}
          initialNumToRender={14}
          windowSize={5}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={updateVisibleCategory}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
  },
  search: { flex: 1 },
});
