import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ConversationAvatar } from "../../conversations/ConversationAvatar";
import { useConversations } from "../../conversations/data/useConversations";
import { getConversationTitle } from "../../conversations/getConversationTitle";
import { matchesSearch } from "../../i18n/search";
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

const MAX_RECIPIENT_COUNT = 10;

interface ForwardFormProps {
  message: Message;
  onForwarded: () => void;
}

/** Selects the conversations to forward `message` to, as the content of a full-height sheet. */
export function ForwardForm({ message, onForwarded }: ForwardFormProps) {
  const { t } = useTranslation(["messages", "common"]);
  const insets = useSafeAreaInsets();
  const { conversations } = useConversations();
  const [searchText, setSearchText] = useState("");
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function toggleSelection(id: string): void {
    if (selectedIds.includes(id)) {
      setSelectedIds(selectedIds.filter((selectedId) => selectedId !== id));
    } else if (selectedIds.length < MAX_RECIPIENT_COUNT) {
      setSelectedIds([...selectedIds, id]);
    } else {
      showToast({
        message: t("forwarding.limit", { maxCount: MAX_RECIPIENT_COUNT }),
        kind: "info",
      });
    }
  }

  function submitSelection(): void {
    forwardMessage(message, selectedIds);
    setSelectedIds([]);
    showToast({ message: t("forwarding.done"), kind: "success" });
    onForwarded();
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("common:search")}
        style={styles.search}
      />
      <BottomSheetFlatList
        data={conversations.filter(
          (item) =>
            !item.isReadOnly &&
            matchesSearch(getConversationTitle(item), searchText),
        )}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <ListRow
            accessibilityRole="checkbox"
            aria-checked={selectedIds.includes(item.id)}
            leading={<ConversationAvatar conversation={item} size={44} />}
            title={getConversationTitle(item)}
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
        <Quote source={message} />
        <Button
          label={
            selectedIds.length > 1
              ? t("forwarding.sendToMany", { chatCount: selectedIds.length })
              : t("actions.forward")
          }
          isDisabled={selectedIds.length === 0}
          onPress={submitSelection}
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
