import { useIsFocused } from "expo-router";
import { StickerIcon } from "phosphor-react-native/src/icons/Sticker";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getErrorMessage } from "../api/getErrorMessage";
import { Button } from "../ui/Button";
import { IconCircle } from "../ui/IconCircle";
import { useAndroidBack } from "../ui/overlays/useAndroidBack";
import { Text } from "../ui/Text";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { spacing } from "../ui/theme/tokens";
import { StickerPackTabs } from "./StickerPackTabs";
import { StickerPickerSkeleton } from "./StickerPickerSkeleton";
import { useStickerPacks } from "./useStickerPacks";

const PANEL_HEIGHT = 296;

interface StickerPickerProps {
  onSelect: (mediaKey: string) => void;
  onClose: () => void;
}

/** A panel in the composer's card. It leaves the latest messages visible. */
export function StickerPicker({ onSelect, onClose }: StickerPickerProps) {
  const { t } = useTranslation(["stickers", "common"]);
  const styles = useStyles();
  const { data: packs, error, refetch } = useStickerPacks();
  useAndroidBack(useIsFocused(), onClose);

  if (packs && packs.length > 0) {
    return (
      <View style={styles.panel}>
        <StickerPackTabs packs={packs} onSelect={onSelect} />
      </View>
    );
  }
  if (!packs && !error) {
    return (
      <View style={styles.panel}>
        <StickerPickerSkeleton />
      </View>
    );
  }
  return (
    <View style={[styles.panel, styles.notice]}>
      <IconCircle icon={StickerIcon} hue="neutral" size={56} />
      <Text tone="muted" align="center">
        {error ? getErrorMessage(error) : t("empty")}
      </Text>
      {error && (
        <Button
          label={t("common:retry")}
          variant="soft"
          size="small"
          onPress={() => void refetch()}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    height: PANEL_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  notice: {
    height: "auto",
    minHeight: PANEL_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xxl,
  },
}));
