import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { showErrorToast } from "../../connection/showErrorToast";
import { ConversationAvatar } from "../../conversations/ConversationAvatar";
import { openPrivateConversation } from "../../conversations/data/actions";
import { useConversations } from "../../conversations/data/useConversations";
import { SelectedRecipientList } from "../../conversations/SelectedRecipientList";
import { useFriends } from "../../friends/useFriends";
import { matchesSearch } from "../../i18n/search";
import { UserAvatar } from "../../ui/avatar/UserAvatar";
import { Button } from "../../ui/Button";
import { Divider } from "../../ui/Divider";
import { ListRow } from "../../ui/ListRow";
import { showToast } from "../../ui/overlays/toastStore";
import { SearchField } from "../../ui/SearchField";
import { SelectionIcon } from "../../ui/SelectionIcon";
import { NoResultsState } from "../../ui/states/NoResultsState";
import { spacing } from "../../ui/theme/tokens";
import { Quote } from "../bubble/Quote";
import { forwardMessage } from "../data/actions";
import type { Message } from "../data/types";
import { listRecipients, type Recipient } from "./listRecipients";

const MAX_RECIPIENT_COUNT = 10;

interface ForwardFormProps {
  message: Message;
  onForwarded: () => void;
}

function resolveConversationId(recipient: Recipient): Promise<string> {
  return "friend" in recipient
    ? openPrivateConversation(recipient.friend.id)
    : Promise.resolve(recipient.conversation.id);
}

function renderAvatar(recipient: Recipient, size: number) {
  return "friend" in recipient ? (
    <UserAvatar
      userId={recipient.friend.id}
      photoUrl={recipient.friend.avatarUrl}
      size={size}
    />
  ) : (
    <ConversationAvatar conversation={recipient.conversation} size={size} />
  );
}

/** Selects the conversations to forward `message` to, as the content of a full-height sheet. */
export function ForwardForm({ message, onForwarded }: ForwardFormProps) {
  const { t } = useTranslation(["messages", "common"]);
  const insets = useSafeAreaInsets();
  const { conversations } = useConversations();
  const { data: friends = [] } = useFriends();
  const recipients = listRecipients(conversations, friends);
  const [searchText, setSearchText] = useState("");
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedRecipients = selectedIds.flatMap(
    (selectedId) => recipients.find(({ id }) => id === selectedId) ?? [],
  );

  function toggleSelection(id: string): void {
    if (selectedIds.includes(id)) {
      setSelectedIds(selectedIds.filter((selectedId) => selectedId !== id));
    } else if (selectedIds.length < MAX_RECIPIENT_COUNT) {
      setSelectedIds([id, ...selectedIds]);
    } else {
      showToast({
        message: t("forwarding.limit", { maxCount: MAX_RECIPIENT_COUNT }),
        kind: "info",
      });
    }
  }

  const { mutate: submitSelection, isPending } = useMutation({
    mutationFn: () =>
      Promise.all(selectedRecipients.map(resolveConversationId)),
    onSuccess: (conversationIds) => {
      forwardMessage(message, conversationIds);
      setSelectedIds([]);
      showToast({ message: t("forwarding.done"), kind: "success" });
      onForwarded();
    },
    onError: showErrorToast,
  });

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("common:search")}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={recipients.filter(({ title }) =>
          matchesSearch(title, searchText),
        )}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <ListRow
            accessibilityRole="checkbox"
            aria-checked={selectedIds.includes(item.id)}
            leading={renderAvatar(item, 44)}
            title={item.title}
            trailing={
              <SelectionIcon isSelected={selectedIds.includes(item.id)} />
            }
            onPress={() => toggleSelection(item.id)}
          />
        )}
        ListEmptyComponent={
          <NoResultsState message={t("forwarding.noResults")} />
        }
      />
      <Divider />
      <View
        style={[
          styles.footer,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        {/* Hiding the quote leaves room for search results above the keyboard. */}
        {searchText === "" && <Quote source={message} />}
        {selectedRecipients.length > 0 && (
          <SelectedRecipientList
            recipients={selectedRecipients}
            getName={({ title }) => title}
            renderAvatar={renderAvatar}
            onRemove={({ id }) => toggleSelection(id)}
          />
        )}
        <Button
          label={
            selectedIds.length > 1
              ? t("forwarding.sendToMany", { chatCount: selectedIds.length })
              : t("actions.forward")
          }
          isDisabled={selectedIds.length === 0}
          isLoading={isPending}
          onPress={() => submitSelection()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
