import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { spacing } from "../../ui/theme/tokens";
import { SharedMediaList } from "./SharedMediaList";
import {
  SHARED_MEDIA_CATEGORIES,
  type SharedMediaCategory,
} from "./useSharedMedia";

export function SharedMediaScreen() {
  const { t } = useTranslation("media");
  const { id: conversationId } = useLocalSearchParams<{ id: string }>();
  const [category, setCategory] = useState<SharedMediaCategory>("visual");

  return (
    <Screen
      header={<ScreenHeader title={t("shared.title")} />}
      style={styles.content}
    >
      <ConnectionBanner />
      <SegmentedControl
        segments={SHARED_MEDIA_CATEGORIES.map((value) => ({
          value,
          label: t(`shared.${value}.label`),
        }))}
        value={category}
        onChange={setCategory}
        style={styles.segments}
      />
      <SharedMediaList
        key={category}
        conversationId={conversationId}
        category={category}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  segments: { marginHorizontal: spacing.gutter },
});
