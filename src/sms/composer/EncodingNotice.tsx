import { MagicWandIcon } from "phosphor-react-native/src/icons/MagicWand";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "../../ui/Chip";
import { Text } from "../../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../../ui/text/typography";
import {
  findExtensionCharacter,
  findNonGsmCharacter,
  normalizeSmsBody,
} from "../segmentation";
import { simplifyPunctuation } from "../simplifyPunctuation";

const INVISIBLE_CHARACTER_PATTERN = /[\s\p{C}\p{M}]/u;

function classifyCharacter(character: string) {
  if (INVISIBLE_CHARACTER_PATTERN.test(character)) {
    return "invisible";
  }
  return simplifyPunctuation(character) === character
    ? "unicode"
    : "punctuation";
}

interface EncodingNoticeProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** Names the character that makes `text` use more room, and offers a replacement where one helps. */
export function EncodingNotice({ text, onChangeText }: EncodingNoticeProps) {
  const { t } = useTranslation("sms");
  const body = normalizeSmsBody(text);
  const irreplaceableCharacter = findNonGsmCharacter(simplifyPunctuation(body));
  const character = irreplaceableCharacter ?? findNonGsmCharacter(body);

  if (character === undefined) {
    const extensionCharacter = findExtensionCharacter(body);
    return (
      extensionCharacter !== undefined && (
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t("encoding.extension", { character: extensionCharacter })}
        </Text>
      )
    );
  }
  return (
    <View style={styles.notice}>
      <Text
        aria-live="polite"
        variant="caption"
        tone="warning"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t(`encoding.${classifyCharacter(character)}`, { character })}
      </Text>
      {irreplaceableCharacter === undefined && (
        <Chip
          label={t("encoding.simplify")}
          icon={MagicWandIcon}
          hue="warning"
          onPress={() => onChangeText(simplifyPunctuation(text))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { alignItems: "flex-start" } });
