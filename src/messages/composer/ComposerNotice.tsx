import { StyleSheet } from "react-native";

import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";
import { ComposerCard } from "./ComposerCard";

/** Replaces the composer where the user cannot write. */
export function ComposerNotice({ message }: { message: string }) {
  return (
    <ComposerCard>
      <Text
        variant="secondary"
        tone="muted"
        align="center"
        style={styles.message}
      >
        {message}
      </Text>
    </ComposerCard>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
