import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native-gesture-handler";

import { Icon } from "../ui/Icon";
import { ScalePressable } from "../ui/ScalePressable";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "../ui/theme/tokens";
import { useIsCompactLayout } from "../ui/useIsCompactLayout";
import { EMOJI_CATEGORIES, type EmojiCategoryId } from "./emojiCategories";

interface CategoryTabsProps {
  selectedId: EmojiCategoryId | undefined;
  onSelect: (id: EmojiCategoryId) => void;
}

export function CategoryTabs({ selectedId, onSelect }: CategoryTabsProps) {
  const { t } = useTranslation("emoji");
  const styles = useStyles();
  const isCompact = useIsCompactLayout();

  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={[
        styles.content,
        isCompact && styles.compactContent,
      ]}
    >
      {EMOJI_CATEGORIES.map(({ id, icon }) => (
        <ScalePressable
          key={id}
          accessibilityRole="tab"
          aria-label={t(`categories.${id}`)}
          aria-selected={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.tab, id === selectedId && styles.selectedTab]}
        >
          <Icon
            icon={icon}
            tone={id === selectedId ? "accent" : "muted"}
            weight={id === selectedId ? "fill" : "regular"}
          />
        </ScalePressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: {
    flexGrow: 1,
    justifyContent: "space-between",
    paddingHorizontal: 10,
    paddingBottom: spacing.sm,
  },
  // Cuts the last visible tab in half at a width of 320, which shows that the row scrolls.
  compactContent: { gap: spacing.xs },
  tab: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.accent.soft },
}));
