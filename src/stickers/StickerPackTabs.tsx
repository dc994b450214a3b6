import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { Schemas } from "../api/types";
import { Icon } from "../ui/Icon";
import { ScalePressable } from "../ui/ScalePressable";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii, spacing } from "../ui/theme/tokens";
import { UserText } from "../ui/UserText";
import { getStickerLabel } from "./getStickerLabel";
import { addRecentSticker, useRecentStickerStore } from "./recentStickerStore";
import { StickerImage } from "./StickerImage";

const RECENT_PACK_ID = "recent";

interface StickerPackTabsProps {
  packs: Schemas["StickerPackResponse"][];
  onSelect: (mediaKey: string) => void;
}

export function StickerPackTabs({ packs, onSelect }: StickerPackTabsProps) {
  const { t } = useTranslation("stickers");
  const styles = useStyles();
  // Read once, so that stickers do not move under the user's finger.
  const [recentKeys] = useState(
    () => useRecentStickerStore.getState().mediaKeys,
  );
  const [selectedPackId, setSelectedPackId] = useState<string>();

  const allStickers = packs.flatMap(({ items }) => items);
  const recentStickers = recentKeys.flatMap((key) =>
    allStickers.filter(({ mediaKey }) => mediaKey === key),
  );
  const tabs = [
    { id: RECENT_PACK_ID, name: t("recent"), items: recentStickers },
    ...packs,
  ].filter(({ items }) => items.length > 0);
  const selectedPack = tabs.find(({ id }) => id === selectedPackId) ?? tabs[0];

  function selectSticker(mediaKey: string): void {
    addRecentSticker(mediaKey);
    onSelect(mediaKey);
  }

  return (
    <>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        style={styles.tabs}
      >
        {tabs.map(({ id, name, items: [firstSticker] }) => (
          <ScalePressable
            key={id}
            accessibilityRole="tab"
            aria-label={name}
            aria-selected={id === selectedPack?.id}
            onPress={() => setSelectedPackId(id)}
            style={[styles.tab, id === selectedPack?.id && styles.selectedTab]}
          >
            {id === RECENT_PACK_ID || !firstSticker ? (
              <Icon icon={ClockCounterClockwiseIcon} />
            ) : (
              <StickerImage
                mediaKey={firstSticker.mediaKey}
                style={styles.tabImage}
              />
            )}
            {id === selectedPack?.id && (
              <UserText text={name} variant="label" numberOfLines={1} />
            )}
          </ScalePressable>
        ))}
      </ScrollView>
      {/* Not virtualized, so opening a pack stores all of it for offline use. */}
      <ScrollView key={selectedPack?.id}>
        <View style={styles.grid}>
          {selectedPack?.items.map(({ id, mediaKey }) => (
            <ScalePressable
              key={mediaKey}
              aria-label={getStickerLabel(id)}
              onPress={() => selectSticker(mediaKey)}
              style={styles.cell}
            >
              <StickerImage mediaKey={mediaKey} />
            </ScalePressable>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: {
    flexGrow: 0,
    flexShrink: 0,
    margin: spacing.sm,
    marginBottom: spacing.xs,
  },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  selectedTab: { backgroundColor: colors.indicator },
  tabImage: { width: 28 },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.sm,
  },
  cell: { width: "25%", padding: 6 },
}));
