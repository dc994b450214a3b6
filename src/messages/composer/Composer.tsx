import { PaperPlaneRightIcon } from "phosphor-react-native/src/icons/PaperPlaneRight";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { useIsLargeText } from "../../ui/text/useIsLargeText";
import { TextInput, type TextInputProps } from "../../ui/TextInput";
import { spacing } from "../../ui/theme/tokens";
import { ComposerCard } from "./ComposerCard";

interface ComposerProps {
  text: string;
  placeholder: string;
  error?: string;
  canSend: boolean;
  /** Shown in the card above the input. */
  header?: ReactNode;
  /** A button before the input. */
  leading?: ReactNode;
  /** Replaces the send button. */
  trailing?: ReactNode;
  inputProps?: TextInputProps;
  onChangeText: (text: string) => void;
  onSend: () => void;
}

/** A controlled text composer. The caller owns the draft and its validation. */
export function Composer({
  text,
  placeholder,
  error,
  canSend,
  header,
  leading,
  trailing,
  inputProps,
  onChangeText,
  onSend,
}: ComposerProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <ComposerCard>
      {header}
      {error !== undefined && (
        <Text role="alert" variant="label" tone="danger" style={styles.error}>
          {error}
        </Text>
      )}
      <View style={styles.row}>
        {leading}
        <TextInput
          multiline
          align="content"
          value={text}
          onChangeText={onChangeText}
          aria-label={placeholder}
          placeholder={placeholder}
          style={[
            styles.input,
            !leading && styles.firstInput,
            isLargeText && styles.largeInput,
          ]}
          {...inputProps}
        />
        {trailing || (
          <IconButton
            icon={PaperPlaneRightIcon}
            label={t("send")}
            variant={canSend ? "filled" : "soft"}
            weight="fill"
            isDirectional
            isDisabled={!canSend}
            onPress={onSend}
          />
        )}
      </View>
    </ComposerCard>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: 18, paddingTop: spacing.md },
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.xs,
    padding: 3,
  },
  // Grows to six lines, then scrolls.
  input: {
    flex: 1,
    maxHeight: 142,
    marginVertical: 6,
    marginHorizontal: spacing.xs,
    paddingTop: 5,
    paddingBottom: 5,
  },
  firstInput: { marginStart: 15 },
  // One line of large text is already as high as the buttons.
  largeInput: { marginVertical: 0 },
});
