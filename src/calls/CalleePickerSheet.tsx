import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { QueryPlaceholder } from "../connection/QueryPlaceholder";
import { filterUsers } from "../friends/filterUsers";
import type { PublicUser } from "../friends/types";
import { useFriends } from "../friends/useFriends";
import type { ButtonAction } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { Sheet } from "../ui/overlays/Sheet";
import { SearchField } from "../ui/SearchField";
import { EmptyState } from "../ui/states/EmptyState";
import { ListSkeleton } from "../ui/states/ListSkeleton";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";
import type { RatedNumber } from "./call";
import { CallAvatar } from "./CallAvatar";
import { NumberRow } from "./phone/NumberRow";
import { useMatchingNumbers } from "./phone/useMatchingNumbers";

interface CalleeListProps {
  excludedUserIds?: string[];
  /** Also offers the contacts and the number that match the search. */
  onSelectNumber?: (number: RatedNumber) => void;
  onSelect: (user: PublicUser) => void;
  /** Offered when there is nobody to call. */
  emptyAction?: ButtonAction;
}

interface CalleePickerSheetProps extends CalleeListProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

export function CalleePickerSheet({
  excludedUserIds,
  onSelect,
  onSelectNumber,
  emptyAction,
  ...sheetProps
}: CalleePickerSheetProps) {
  return (
    <Sheet isFullHeight {...sheetProps}>
      <CalleeList
        excludedUserIds={excludedUserIds}
        emptyAction={emptyAction}
        onSelectNumber={
          onSelectNumber &&
          ((number) => {
            sheetProps.onClose();
            onSelectNumber(number);
          })
        }
        onSelect={(user) => {
          sheetProps.onClose();
          onSelect(user);
        }}
      />
    </Sheet>
  );
}

function CalleeList({
  excludedUserIds = [],
  onSelect,
  onSelectNumber,
  emptyAction,
}: CalleeListProps) {
  const { t } = useTranslation(["calls", "common"]);
  const friends = useFriends();
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState("");
  const numbers = useMatchingNumbers(onSelectNumber ? searchText : "");

  if (!friends.data) {
    return (
      <QueryPlaceholder
        error={friends.error}
        onRetry={friends.refetch}
        skeleton={<ListSkeleton avatarSize={48} />}
      />
    );
  }
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t(
          onSelectNumber ? "picker.searchWithNumbers" : "common:search",
        )}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={filterUsers(friends.data, searchText).filter(
          ({ id }) => !excludedUserIds.includes(id),
        )}
        keyExtractor={(user: PublicUser) => user.id}
        renderItem={({ item: user }: { item: PublicUser }) => (
          <ListRow
            leading={
              <CallAvatar parties={[{ user, phoneLeg: null }]} size={48} />
            }
            title={user.displayName}
            subtitle={`@${user.handle}`}
            onPress={() => onSelect(user)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset }]}
        ListFooterComponent={
          onSelectNumber && (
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
          )
        }
        ListEmptyComponent={
          numbers.length > 0 ? undefined : (
            <EmptyState
              icon={UsersIcon}
              title={t(searchText ? "common:noResults" : "picker.emptyTitle")}
              message={t("picker.emptyMessage")}
              action={emptyAction}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  list: { flexGrow: 1 },
});
