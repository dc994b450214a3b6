import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmojiButton } from "../../emoji/EmojiButton";
import { useSkinTone } from "../../emoji/emojiStore";
import { applySkinTone } from "../../emoji/skinTones";
import { IconButton } from "../../ui/IconButton";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";

export const QUICK_REACTIONS_HEIGHT = 54;
const QUICK_EMOJI = ["❤️", "👍", "😂", "😮", "😢", "🙏"];

interface QuickReactionsProps {
  selectedEmoji: string | undefined;
  onSelect: (emoji: string) => void;
  onShowAll: () => void;
}

export function QuickReactions({
  selectedEmoji,
  onSelect,
  onShowAll,
}: QuickReactionsProps) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const skinTone = useSkinTone();
  const emojis = QUICK_EMOJI.map((emoji) => applySkinTone(emoji, skinTone));
  return (
    <View style={styles.bar}>
      {emojis.map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          isSelected={emoji === selectedEmoji}
          onPress={onSelect}
        />
      ))}
      <IconButton
        icon={PlusIcon}
        label={t("reactions.more")}
        variant="soft"
        size="small"
        onPress={onShowAll}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    height: QUICK_REACTIONS_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
