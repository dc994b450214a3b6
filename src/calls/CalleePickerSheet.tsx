import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { QueryPlaceholder } from "../connection/QueryPlaceholder";
import { filterUsers } from "../friends/filterUsers";
import type { PublicUser } from "../friends/types";
import { useFriends } from "../friends/useFriends";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import type { ButtonAction } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/overlays/Sheet";
import { SearchField } from "../ui/SearchField";
import { EmptyState } from "../ui/states/EmptyState";
import { ListSkeleton } from "../ui/states/ListSkeleton";
import { NoResultsState } from "../ui/states/NoResultsState";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";
import type { AppCallKind, RatedNumber } from "./call";
import { NumberRow } from "./phone/NumberRow";
import { useMatchingNumbers } from "./phone/useMatchingNumbers";

const CALL_BUTTONS = [
  { kind: "app_video", icon: VideoCameraIcon },
  { kind: "app_voice", icon: PhoneIcon },
] as const;

interface CalleeListProps {
  excludedUserIds?: string[];
  /** Gives each user a video and a voice button. Pressing the row chooses voice. */
  hasCallButtons?: boolean;
  /** Offered when there is nobody to call. */
  emptyAction?: ButtonAction;
  onSelect: (user: PublicUser, kind: AppCallKind) => void;
  /** Receives a contact or a number that matched the search. */
  onSelectNumber: (number: RatedNumber) => void;
}

interface CalleePickerSheetProps extends CalleeListProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

export function CalleePickerSheet({
  isOpen,
  title,
  onClose,
  onSelect,
  onSelectNumber,
  ...listProps
}: CalleePickerSheetProps) {
  return (
    <Sheet isFullHeight isOpen={isOpen} title={title} onClose={onClose}>
      <CalleeList
        {...listProps}
        onSelect={(user, kind) => {
          onClose();
          onSelect(user, kind);
        }}
        onSelectNumber={(number) => {
          onClose();
          onSelectNumber(number);
        }}
      />
    </Sheet>
  );
}

function CalleeList({
  excludedUserIds = [],
  hasCallButtons = false,
  emptyAction,
  onSelect,
  onSelectNumber,
}: CalleeListProps) {
  const { t } = useTranslation(["calls", "contacts"]);
  const friends = useFriends();
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState("");
  const numbers = useMatchingNumbers(searchText);
  const users = filterUsers(friends.data ?? [], searchText).filter(
    ({ id }) => !excludedUserIds.includes(id),
  );

  function renderUser({ item: user }: { item: PublicUser }) {
    const buttons = CALL_BUTTONS.map(({ kind, icon }) => (
      <IconButton
        key={kind}
        icon={icon}
        label={t("contacts:actions.label", {
          action: t(`start.${kind}`),
          name: user.displayName,
        })}
        variant="soft"
        hue="accent"
        weight="fill"
        onPress={() => onSelect(user, kind)}
      />
    ));
    return (
      <ListRow
        leading={
          <UserAvatar userId={user.id} photoUrl={user.avatarUrl} size={48} />
        }
        title={user.displayName}
        subtitle={`@${user.handle}`}
        actions={hasCallButtons && buttons}
        onPress={() => onSelect(user, "app_voice")}
      />
    );
  }

  function renderEmptyList() {
    if (numbers.length > 0) return undefined;
    if (!friends.data) {
      return (
        <QueryPlaceholder
          error={friends.error}
          onRetry={friends.refetch}
          skeleton={<ListSkeleton avatarSize={48} />}
        />
      );
    }
    return searchText ? (
      <NoResultsState message={t("contacts:noResults")} />
    ) : (
      <EmptyState
        icon={UsersIcon}
        title={t("picker.emptyTitle")}
        message={t("picker.emptyMessage")}
        action={emptyAction}
      />
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("picker.searchWithNumbers")}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={users}
        keyExtractor={(user: PublicUser) => user.id}
        renderItem={renderUser}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset }]}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          <>
            {numbers.map(({ name, phone }) => (
              <NumberRow
                key={phone}
                name={name}
                phone={phone}
                onSelect={onSelectNumber}
              />
            ))}
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  list: { flexGrow: 1 },
});
