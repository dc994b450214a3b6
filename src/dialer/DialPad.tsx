import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { triggerHaptic } from "../ui/haptics";
import { LtrView } from "../ui/LtrView";
import { ScalePressable } from "../ui/ScalePressable";
import { Text } from "../ui/Text";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { MIN_TOUCH_SIZE, radii } from "../ui/theme/tokens";

const MAX_KEY_SIZE = 76;
/** The space between rows, as a fraction of the key size. */
export const KEY_GAP_RATIO = 0.16;
export const KEY_COLUMN_WIDTH = 100;
const MIN_KEY_SIZE_FOR_LETTERS = 56;

const KEYS = [..."123456789*0#"];
const LETTERS: Record<string, string> = {
  2: "ABC",
  3: "DEF",
  4: "GHI",
  5: "JKL",
  6: "MNO",
  7: "PQRS",
  8: "TUV",
  9: "WXYZ",
};

/** Keys shrink to fit `height`, but never below the touch size. */
export function getKeySize(height: number, rowCount: number): number {
  const fittingSize = Math.floor(height / rowCount / (1 + KEY_GAP_RATIO));
  return Math.min(MAX_KEY_SIZE, Math.max(MIN_TOUCH_SIZE, fittingSize));
}

interface DialPadProps {
  keySize: number;
  /** Lets a long press of 0 enter "+". */
  hasPlusKey?: boolean;
  onKeyPress: (key: string) => void;
}

export function DialPad({
  keySize,
  hasPlusKey = false,
  onKeyPress,
}: DialPadProps) {
  const { t } = useTranslation("dialer");
  const styles = useStyles();
  const hasLetters = keySize >= MIN_KEY_SIZE_FOR_LETTERS;

  function pressKey(key: string) {
    triggerHaptic("key");
    onKeyPress(key);
  }

  function renderKey(key: string) {
    const isPlusKey = hasPlusKey && key === "0";
    const caption = isPlusKey ? "+" : hasLetters && LETTERS[key];
    return (
      <View key={key} style={styles.column}>
        <ScalePressable
          aria-label={key}
          accessibilityHint={isPlusKey ? t("plusHint") : undefined}
          onPress={() => pressKey(key)}
          longPressLabel={isPlusKey ? "+" : undefined}
          onLongPress={isPlusKey ? () => pressKey("+") : undefined}
          style={[
            styles.key,
            !hasLetters && styles.compactKey,
            { width: keySize, height: keySize },
          ]}
        >
          <Text variant="key" allowFontScaling={false}>
            {key}
          </Text>
          {caption ? (
            <Text
              variant="tabLabel"
              tone="muted"
              allowFontScaling={false}
              style={styles.caption}
            >
              {caption}
            </Text>
          ) : null}
        </ScalePressable>
      </View>
    );
  }

  return (
    <LtrView style={[styles.pad, { rowGap: keySize * KEY_GAP_RATIO }]}>
      {KEYS.map(renderKey)}
    </LtrView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: {
    width: 3 * KEY_COLUMN_WIDTH,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
  },
  column: { width: KEY_COLUMN_WIDTH, alignItems: "center" },
  key: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactKey: { flexDirection: "row" },
  caption: { marginTop: -3, letterSpacing: 1 },
}));
