import type { FlashListProps } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { hasErrorCode } from "../api/ApiError";
import { formatPhoneNumber } from "../phone/phoneNumbers";
import { PhoneAvatar } from "../ui/avatar/PhoneAvatar";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { Banner } from "../ui/Banner";
import { ListRow } from "../ui/ListRow";
import { LtrText } from "../ui/LtrText";
import { SearchField } from "../ui/SearchField";
import { SectionLabel } from "../ui/SectionLabel";
import { NoResultsState } from "../ui/states/NoResultsState";
import { spacing } from "../ui/theme/tokens";
import { useBottomInset } from "../ui/useBottomInset";
import { useScrollToTopRef } from "../ui/useScrollToTopRef";
import { VirtualList } from "../ui/VirtualList";
import { searchContacts } from "./buildContacts";
import { EmptyContactList } from "./EmptyContactList";
import { type MatchedContact, useContacts } from "./useContacts";

interface ContactListProps {
  onSelect: (contact: MatchedContact) => void;
  /** The action of an empty address book. */
  onEnterNumber: () => void;
  renderActions?: (contact: MatchedContact) => ReactNode;
  renderScrollComponent?: FlashListProps<MatchedContact>["renderScrollComponent"];
}

function getSection({ user }: MatchedContact) {
  return user ? "linnet" : "phone";
}

/** A searchable list of the device's contacts, with Linnet users first. */
export function ContactList({
  onSelect,
  onEnterNumber,
  renderActions,
  renderScrollComponent,
}: ContactListProps) {
  const { t } = useTranslation("contacts");
  const { contacts, matchError } = useContacts();
  const bottomInset = useBottomInset();
  const listRef = useScrollToTopRef<MatchedContact>();
  const [searchText, setSearchText] = useState("");

  if (contacts.length === 0) {
    return <EmptyContactList onEnterNumber={onEnterNumber} />;
  }

  const results = searchContacts(contacts, searchText);
  const matchedContacts = results.filter(({ user }) => user);
  const items = [...matchedContacts, ...results.filter(({ user }) => !user)];

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("search")}
        style={styles.control}
      />
      {matchError && !hasErrorCode(matchError, "offline") && (
        <Banner
          hue="neutral"
          message={t("matchError")}
          style={styles.control}
        />
      )}
      {items.length === 0 ? (
        <NoResultsState message={t("noResults")} />
      ) : (
        <VirtualList
          ref={listRef}
          data={items}
          keyExtractor={(contact) => contact.phone}
          renderItem={({ item, index }) => (
            <>
              {(index === 0 || index === matchedContacts.length) && (
                <SectionLabel
                  title={t(`sections.${getSection(item)}`)}
                  style={styles.section}
                />
              )}
              <ListRow
                leading={
                  item.user ? (
                    <UserAvatar
                      userId={item.user.id}
                      photoUrl={item.user.avatarUrl}
                      size={48}
                    />
                  ) : (
                    <PhoneAvatar size={48} />
                  )
                }
                title={item.name}
                subtitle={
                  <LtrText variant="secondary" tone="muted">
                    {formatPhoneNumber(item.phone)}
                  </LtrText>
                }
                actions={renderActions?.(item)}
                onPress={() => onSelect(item)}
              />
            </>
          )}
          renderScrollComponent={renderScrollComponent}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottomInset }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  section: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
