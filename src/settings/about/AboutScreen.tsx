import Constants from "expo-constants";
import { router } from "expo-router";
import { ScrollIcon } from "phosphor-react-native/src/icons/Scroll";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Logo } from "../../ui/Logo";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SettingsGroup } from "../../ui/settings/SettingsGroup";
import { SettingsRow } from "../../ui/settings/SettingsRow";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme/tokens";

/** As the license file of each package names them. */
const ASSET_CREDITS = [
  {
    name: "Atkinson Hyperlegible",
    author: "Braille Institute of America",
    license: "OFL-1.1",
  },
  {
    name: "Vazirmatn",
    author: "The Vazirmatn Project Authors",
    license: "OFL-1.1",
  },
  {
    name: "Phosphor",
    author: "Phosphor Icons",
    license: "MIT",
  },
  { name: "Thumbs, Planets", author: "DiceBear", license: "CC0-1.0" },
];

export function AboutScreen() {
  const { t } = useTranslation(["settings", "common"]);

  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader title={t("about.title")} />}
      style={styles.content}
    >
      <View style={styles.identity}>
        <Logo size={88} />
        <Text variant="title" style={styles.appName}>
          {t("common:appName")}
        </Text>
        <Text variant="secondary" tone="muted">
          {t("about.version", { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <SettingsGroup title={t("about.credits")}>
        {ASSET_CREDITS.map(({ name, author, license }) => (
          <SettingsRow
            key={name}
            label={name}
            description={author}
            value={license}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon={ScrollIcon}
          label={t("about.licenses")}
          onPress={() => router.navigate("/settings/licenses")}
        />
      </SettingsGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  identity: { alignItems: "center", paddingVertical: spacing.lg },
  appName: { marginTop: spacing.md },
});
