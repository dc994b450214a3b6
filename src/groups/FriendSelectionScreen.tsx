import type { FlashListRef } from "@shopify/flash-list";
import { VirtualList } from "../ui/VirtualList";
import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConnectionBanner } from "../connection/ConnectionBanner";
import { getShortName } from "../conversations/getShortName";
import { SelectedRecipientList } from "../conversations/SelectedRecipientList";
import { filterUsers } from "../friends/filterUsers";
import type { PublicUser } from "../friends/types";
import { useFriends } from "../friends/useFriends";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { showToast } from "../ui/overlays/toastStore";
import { Divider } from "../ui/Divider";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SearchField } from "../ui/SearchField";
import { spacing } from "../ui/theme/tokens";
import { FriendSelectionPlaceholder } from "./FriendSelectionPlaceholder";
import { FriendSelectionRow } from "./FriendSelectionRow";
import { MAX_MEMBER_COUNT } from "./groupRules";

interface FriendSelectionScreenProps {
  title: string;
  /** The group's present members, who are not listed and count toward its limit. */
  memberIds: string[];
  selectedUsers: PublicUser[];
  onSelectionChange: (users: PublicUser[]) => void;
  submitButton: ReactNode;
  listRef?: Ref<FlashListRef<PublicUser>>;
  /** Shown above the search field. */
  children?: ReactNode;
}

export function FriendSelectionScreen({
  title,
  memberIds,
  selectedUsers,
  onSelectionChange,
  submitButton,
  listRef,
  children,
}: FriendSelectionScreenProps) {
  const { t } = useTranslation(["groups", "errors"]);
  const [searchText, setSearchText] = useState("");
  const { data: friends = [], isSuccess } = useFriends();
  const hasNoFriends = isSuccess && friends.length === 0;
  const excludedIds = new Set(memberIds);
  const selectedIds = new Set(selectedUsers.map(({ id }) => id));
  const hasSelection = selectedIds.size > 0;

  function toggleSelection(user: PublicUser) {
    if (selectedIds.has(user.id)) {
      onSelectionChange(selectedUsers.filter(({ id }) => id !== user.id));
    } else if (memberIds.length + selectedIds.size < MAX_MEMBER_COUNT) {
      onSelectionChange([user, ...selectedUsers]);
      setSearchText("");
    } else {
      showToast({ message: t("errors:group_full"), kind: "error" });
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={
            hasSelection
              ? t("picker.selected", { selectedCount: selectedIds.size })
              : t("picker.hint")
          }
        />
      }
      footer={
        <>
          {hasSelection && (
            <SelectedRecipientList
              recipients={selectedUsers}
              getName={getShortName}
              renderAvatar={({ id, avatarUrl }, size) => (
                <UserAvatar userId={id} photoUrl={avatarUrl} size={size} />
              )}
              onRemove={toggleSelection}
            />
          )}
          {submitButton}
        </>
      }
    >
      <ConnectionBanner />
      <VirtualList
        ref={listRef}
        data={filterUsers(friends, searchText).filter(
          ({ id }) => !excludedIds.has(id),
        )}
        keyExtractor={(friend) => friend.id}
        renderItem={({ item: friend }) => (
          <FriendSelectionRow
            friend={friend}
            isSelected={selectedIds.has(friend.id)}
            onPress={() => toggleSelection(friend)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            {(!hasNoFriends || searchText !== "") && (
              <SearchField
                value={searchText}
                onChangeText={setSearchText}
                placeholder={t("picker.search")}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <FriendSelectionPlaceholder isSearching={searchText !== ""} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {hasSelection && <Divider />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
