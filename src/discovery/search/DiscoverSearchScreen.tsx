import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useChannelSearch } from "../../channels/data/channelQueries";
import { ChannelSection } from "../../channels/discovery/ChannelSection";
import { MAX_NAME_LENGTH } from "../../channels/forms/channelValidation";
import { RequestErrorState } from "../../connection/RequestErrorState";
import { UserRow } from "../../friends/UserRow";
import { hasVisibleCharacter } from "../../i18n/userInput";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SearchField } from "../../ui/SearchField";
import { SectionLabel } from "../../ui/SectionLabel";
import { EmptyState } from "../../ui/states/EmptyState";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { NoResultsState } from "../../ui/states/NoResultsState";
import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { useHandleSearch } from "./useHandleSearch";

function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation(["discovery", "channels", "common"]);
  const bottomInset = useBottomInset();
  const channelSearch = useChannelSearch(searchText);
  const handleSearch = useHandleSearch(searchText);
  const failedSearches = [channelSearch, handleSearch].filter(
    (search) => search.error,
  );
  const error = failedSearches[0]?.error;

  if (channelSearch.channels.length > 0 || handleSearch.user) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottomInset }}
      >
        {handleSearch.user && (
          <View style={styles.userSection}>
            <SectionLabel title={t("search.people")} style={styles.label} />
            <UserRow user={handleSearch.user} />
          </View>
        )}
        <ChannelSection
          title={t("channels:title")}
          channels={channelSearch.channels}
          initialRowCount={Infinity}
        />
      </ScrollView>
    );
  }
  if (channelSearch.isSearching || handleSearch.isSearching) {
    return <ListSkeleton rowCount={4} avatarSize={48} />;
  }
  if (error) {
    return (
      <RequestErrorState
        error={error}
        onRetry={() => failedSearches.forEach(({ refetch }) => void refetch())}
      />
    );
  }
  return <NoResultsState message={t("search.noResults")} />;
}

export function DiscoverSearchScreen() {
  const { t } = useTranslation(["discovery", "common"]);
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
          title={t("search.title")}
          message={t("search.hint")}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  userSection: { gap: spacing.xs, marginBottom: spacing.md },
  label: { paddingHorizontal: spacing.gutter },
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
});
