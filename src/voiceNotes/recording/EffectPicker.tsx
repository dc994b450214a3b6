import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../ui/Icon";
import { ScalePressable } from "../../ui/ScalePressable";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import { useIsLargeText } from "../../ui/text/useIsLargeText";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import {
  VOICE_EFFECT_ICONS,
  VOICE_EFFECTS,
  type VoiceEffect,
} from "../voiceEffects";

interface EffectPickerProps {
  selectedEffect: VoiceEffect;
  onSelect: (effect: VoiceEffect) => void;
}

export function EffectPicker({ selectedEffect, onSelect }: EffectPickerProps) {
  const { t } = useTranslation("voiceNotes");
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" style={styles.picker}>
      {VOICE_EFFECTS.map((effect) => {
        const isSelected = effect === selectedEffect;
        const tone = isSelected ? "accent" : "muted";
        return (
          <ScalePressable
            key={effect}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(effect)}
            style={[
              styles.option,
              isLargeText && styles.wideOption,
              isSelected && styles.selected,
            ]}
          >
            <Icon
              icon={VOICE_EFFECT_ICONS[effect]}
              tone={tone}
              weight={isSelected ? "fill" : "regular"}
            />
            <Text
              variant="tabLabel"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t(`effects.${effect}`)}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  option: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  wideOption: { flexGrow: 0, flexBasis: "33%" },
  selected: { backgroundColor: colors.outgoingBubble },
}));
