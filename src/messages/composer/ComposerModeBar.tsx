import { useIsFocused } from "expo-router";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../ui/IconButton";
import { useAndroidBack } from "../../ui/overlays/useAndroidBack";
import { spacing } from "../../ui/theme/tokens";
import { Quote } from "../bubble/Quote";
import type { ComposerMode } from "../interactionStore";

interface ComposerModeBarProps {
  mode: ComposerMode;
  onCancel: () => void;
}

/** Shows the message being replied to or edited. */
export function ComposerModeBar({ mode, onCancel }: ComposerModeBarProps) {
  const { t } = useTranslation("messages");
  useAndroidBack(useIsFocused(), onCancel);
  return (
    <View style={styles.bar}>
      <View style={styles.quote}>
        <Quote
          source={mode.message}
          title={mode.type === "edit" ? t("composer.editing") : undefined}
        />
      </View>
      <IconButton
        icon={XIcon}
        label={t(`composer.cancel.${mode.type}`)}
        variant="soft"
        size="small"
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingStart: 18,
    paddingEnd: 3,
  },
  quote: { flex: 1 },
});
