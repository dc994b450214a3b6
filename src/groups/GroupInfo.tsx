import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { QueryPlaceholder } from "../connection/QueryPlaceholder";
import { showErrorToast } from "../connection/showErrorToast";
import type { Conversation } from "../conversations/data/types";
import { useMembers } from "../conversations/data/useMembers";
import { ConversationSettingsGroup } from "../conversations/info/ConversationSettingsGroup";
import { confirmDeletion } from "../conversations/list/conversationActions";
import { IconCircle } from "../ui/IconCircle";
import { ListRow } from "../ui/ListRow";
import { SearchField } from "../ui/SearchField";
import { SectionLabel } from "../ui/SectionLabel";
import { SettingsGroup } from "../ui/settings/SettingsGroup";
import { SettingsRow } from "../ui/settings/SettingsRow";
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
    <FormerGroupInfo group={group} />
  ) : (
    <MemberList group={group} />
  );
}

function FormerGroupInfo({ group }: { group: Conversation }) {
  const { t } = useTranslation("groups");

  async function deleteHistory() {
    if (await confirmDeletion(group)) {
      router.dismissTo("/");
    }
  }

  return (
    <ScrollView contentContainerStyle={styles.overview}>
      <GroupSummary group={group} />
      <SettingsGroup>
        <SettingsRow
          isDestructive
          icon={TrashIcon}
          label={t("info.delete")}
          onPress={() => void deleteHistory().catch(showErrorToast)}
        />
      </SettingsGroup>
    </ScrollView>
  );
}

function MemberList({ group }: { group: Conversation }) {
  const { t } = useTranslation("groups");
  const [searchText, setSearchText] = useState("");
  const { id: userId } = useCurrentUser();
  const { data: members = [] } = useMembers(group.id);
  const showMemberMenu = useMemberMenu(group);
  const bottomInset = useBottomInset();
  // Hiding the overview keeps the results above the keyboard.
  const isSearching = searchText !== "";

  return (
    <FlashList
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
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("members.search")}
            style={styles.search}
          />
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
      ListEmptyComponent={<MemberListPlaceholder groupId={group.id} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset }}
    />
  );
}

function MemberListPlaceholder({ groupId }: { groupId: string }) {
  const { t } = useTranslation("groups");
  const { data: members, error, refetch } = useMembers(groupId);
  if (members) {
    return <NoResultsState message={t("members.noResults")} />;
  }
  return (
    <QueryPlaceholder
      error={error}
      onRetry={refetch}
      skeleton={<ListSkeleton rowCount={4} />}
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
