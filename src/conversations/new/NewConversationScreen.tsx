import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { useFriends } from "../../friends/useFriends";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SearchField } from "../../ui/SearchField";
import { spacing } from "../../ui/theme/tokens";
import { RecipientList } from "./RecipientList";

export function NewConversationScreen() {
  const { t } = useTranslation("conversations");
  const [searchText, setSearchText] = useState("");
  const hasNoFriends = useFriends().data?.length === 0;

  return (
    <Screen header={<ScreenHeader title={t("new.title")} />}>
      <ConnectionBanner style={styles.banner} />
      {(!hasNoFriends || searchText !== "") && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("search.friends")}
          style={styles.search}
        />
      )}
      <RecipientList searchText={searchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  search: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
});
