import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { radii } from "../ui/theme/tokens";
import { EmojiButton } from "./EmojiButton";
import { setSkinTone, useSkinTone } from "./emojiStore";
import { applySkinTone, SKIN_TONES } from "./skinTones";

const SAMPLE_EMOJI = "✋";

interface SkinTonePickerProps {
  isExpanded: boolean;
  onToggle: () => void;
}

/** Shows the current skin tone, and expands to offer all of them. */
export function SkinTonePicker({ isExpanded, onToggle }: SkinTonePickerProps) {
  const { t } = useTranslation("emoji");
  const styles = useStyles();
  const currentSkinTone = useSkinTone();

  return (
    <View style={[styles.picker, isExpanded && styles.expanded]}>
      {(isExpanded ? SKIN_TONES : [currentSkinTone]).map((skinTone) => (
        <EmojiButton
          key={skinTone}
          emoji={applySkinTone(SAMPLE_EMOJI, skinTone)}
          label={isExpanded ? t(`skinTones.${skinTone}`) : t("changeSkinTone")}
          isSelected={isExpanded && skinTone === currentSkinTone}
          onPress={() => {
            setSkinTone(skinTone);
            onToggle();
          }}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: {
    flexDirection: "row",
    justifyContent: "space-between",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  expanded: { flex: 1 },
}));
