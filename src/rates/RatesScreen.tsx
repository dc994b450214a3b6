import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ConnectionBanner } from "../connection/ConnectionBanner";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SearchField } from "../ui/SearchField";
import { spacing } from "../ui/theme/tokens";
import { RateList } from "./RateList";

export function RatesScreen() {
  const { t } = useTranslation("rates");
  const [searchText, setSearchText] = useState("");

  return (
    <Screen header={<ScreenHeader title={t("title")} />}>
      <ConnectionBanner />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("search")}
        style={styles.search}
      />
      <RateList searchText={searchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
