import { VirtualList } from "../ui/VirtualList";
import { router } from "expo-router";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { RequestErrorBanner } from "../connection/RequestErrorBanner";
import type { Conversation } from "../conversations/data/types";
import { useMembers } from "../conversations/data/useMembers";
import { ConversationSettingsGroup } from "../conversations/info/ConversationSettingsGroup";
import { ReadOnlyConversationInfo } from "../conversations/info/ReadOnlyConversationInfo";
import { IconCircle } from "../ui/IconCircle";
import { ListRow } from "../ui/ListRow";
import { SearchField } from "../ui/SearchField";
import { SectionLabel } from "../ui/SectionLabel";
import { ListSkeleton } from "../ui/states/ListSkeleton";
import { NoResultsState } from "../ui/states/NoResultsState";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";
import { canManageGroup } from "./groupRules";
import { GroupSummary } from "./GroupSummary";
import { LeaveGroupRow } from "./LeaveGroupRow";
import { MemberRow } from "./MemberRow";
import { buildMemberListItems } from "./members";
import { useMemberMenu } from "./useMemberMenu";

export function GroupInfo({ group }: { group: Conversation }) {
  return group.isReadOnly ? (
    <ReadOnlyConversationInfo conversation={group} />
  ) : (
    <MemberList group={group} />
  );
}

function MemberList({ group }: { group: Conversation }) {
  const { t } = useTranslation("groups");
  const [searchText, setSearchText] = useState("");
  const { id: userId } = useCurrentUser();
  const {
    data: members = [],
    error,
    isPending,
    isLoadingError,
    refetch,
  } = useMembers(group.id);
  const showMemberMenu = useMemberMenu(group);
  const bottomInset = useBottomInset();
  // Hiding the overview keeps the results above the keyboard.
  const isSearching = searchText !== "" && !isLoadingError;

  return (
    <VirtualList
      data={buildMemberListItems(members, userId, searchText)}
      keyExtractor={({ user }) => user.id}
      renderItem={({ item }) => (
        <MemberRow member={item} onPress={() => showMemberMenu(item)} />
      )}
      ListHeaderComponent={
        <>
          {!isSearching && (
            <View style={styles.overview}>
              <GroupSummary group={group} />
              <ConversationSettingsGroup conversation={group}>
                <LeaveGroupRow group={group} />
              </ConversationSettingsGroup>
              <SectionLabel title={t("members.title")} />
            </View>
          )}
          {isLoadingError ? (
            <View style={styles.search}>
              <RequestErrorBanner
                error={error}
                onRetry={() => void refetch()}
              />
            </View>
          ) : (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t("members.search")}
              style={styles.search}
            />
          )}
          {!isSearching && canManageGroup(group) && (
            <ListRow
              leading={<IconCircle icon={UserPlusIcon} size={48} />}
              title={t("members.add")}
              titleTone="accent"
              onPress={() =>
                router.navigate(`/conversations/${group.id}/add-members`)
              }
            />
          )}
        </>
      }
      ListEmptyComponent={
        <>
          {isPending && <ListSkeleton rowCount={4} avatarSize={48} />}
          {!isPending && isSearching && (
            <NoResultsState message={t("members.noResults")} />
          )}
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  overview: {
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
