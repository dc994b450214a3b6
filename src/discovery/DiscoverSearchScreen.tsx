import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { getErrorMessage } from "../api/getErrorMessage";
import { useChannelSearch } from "../channels/data/channelQueries";
import { ChannelSection } from "../channels/discovery/ChannelSection";
import { MAX_NAME_LENGTH } from "../channels/forms/channelValidation";
import { hasVisibleCharacter } from "../i18n/userInput";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SearchField } from "../ui/SearchField";
import { EmptyState } from "../ui/states/EmptyState";
import { ErrorState } from "../ui/states/ErrorState";
import { ListSkeleton } from "../ui/states/ListSkeleton";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";

function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation(["channels", "common"]);
  const bottomInset = useBottomInset();
  const { channels, isSearching, error, refetch } =
    useChannelSearch(searchText);

  if (channels.length > 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottomInset }}
      >
        <ChannelSection
          title={t("title")}
          channels={channels}
          initialRowCount={Infinity}
        />
      </ScrollView>
    );
  }
  if (isSearching) {
    return <ListSkeleton rowCount={4} avatarSize={48} />;
  }
  if (error) {
    return (
      <ErrorState
        message={getErrorMessage(error)}
        onRetry={() => void refetch()}
      />
    );
  }
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t("common:noResults")}
      message={t("search.noResults")}
    />
  );
}

export function DiscoverSearchScreen() {
  const { t } = useTranslation(["channels", "common"]);
  const [searchText, setSearchText] = useState("");

  return (
    <Screen header={<ScreenHeader title={t("common:search")} />}>
      <SearchField
        autoFocus
        maxLength={MAX_NAME_LENGTH}
        placeholder={t("search.placeholder")}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.field}
      />
      {hasVisibleCharacter(searchText) ? (
        <SearchResults searchText={searchText.trim()} />
      ) : (
        <EmptyState
          icon={MagnifyingGlassIcon}
          title={t("find")}
          message={t("search.hint")}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
});
