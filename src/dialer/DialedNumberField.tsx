import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { LtrView } from "../ui/LtrView";
import { typography } from "../ui/text/typography";
import { TextInput } from "../ui/TextInput";
import { MIN_TOUCH_SIZE, spacing } from "../ui/theme/tokens";
import { type DialEntry, formatDialEntry, parseEditedText } from "./dialString";
import { setDialString } from "./keypadStore";

const VARIANTS = ["display", "title", "heading"] as const;
const CHARACTER_WIDTH_EM = 0.6;

/** An input, for the system's paste menu and hardware keyboards. The dial pad replaces the soft keyboard. */
export function DialedNumberField({ entry }: { entry: DialEntry }) {
  const { t } = useTranslation(["dialer", "phone"]);
  const availableWidth = useSafeAreaFrame().width - 2 * spacing.gutter;
  const text = formatDialEntry(entry);
  const largestFittingVariant = VARIANTS.find(
    (variant) =>
      text.length * CHARACTER_WIDTH_EM * typography[variant].fontSize <=
      availableWidth,
  );

  return (
    <LtrView>
      <TextInput
        aria-label={t("phone:phoneNumber")}
        placeholder={t("placeholder")}
        variant={text === "" ? "heading" : (largestFittingVariant ?? "header")}
        align="center"
        allowFontScaling={false}
        autoComplete="off"
        caretHidden
        showSoftInputOnFocus={false}
        value={text}
        onChangeText={(editedText) =>
          setDialString(parseEditedText(entry, editedText))
        }
        style={styles.input}
      />
    </LtrView>
  );
}

const styles = StyleSheet.create({ input: { height: MIN_TOUCH_SIZE } });
