import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { spacing } from "../ui/theme/tokens";
import { LanguageList } from "./LanguageList";

export function LanguageSettingsScreen() {
  const { t } = useTranslation("settings");

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader title={t("language")} />}
      style={styles.content}
    >
      <LanguageList />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
