import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { spacing } from "../../ui/theme/tokens";
import { applyOpacity } from "../../ui/theme/tones";

export function UnreadSeparator() {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <Text role="heading" variant="label" tone="accent">
        {t("unreadSeparator")}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  separator: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  line: {
    flex: 1,
    height: 1,
    backgroundColor: applyOpacity(colors.accent.fill, 0.4),
  },
}));
