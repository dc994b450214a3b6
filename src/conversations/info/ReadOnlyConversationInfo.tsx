import { router } from "expo-router";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { showErrorToast } from "../../connection/showErrorToast";
import { SettingsGroup } from "../../ui/settings/SettingsGroup";
import { SettingsRow } from "../../ui/settings/SettingsRow";
import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { ConversationAvatar } from "../ConversationAvatar";
import type { Conversation } from "../data/types";
import { getConversationTitle } from "../getConversationTitle";
import { confirmDeletion } from "../list/conversationActions";
import {
  ConversationSummary,
  SUMMARY_AVATAR_SIZE,
} from "./ConversationSummary";

/** For a group that the user has left, or a private conversation with a deleted account. */
export function ReadOnlyConversationInfo({
  conversation,
}: {
  conversation: Conversation;
}) {
  const { t } = useTranslation("groups");
  const bottomInset = useBottomInset();

  async function deleteHistory() {
    if (await confirmDeletion(conversation)) {
      router.dismissTo("/");
    }
  }

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      <ConversationSummary
        avatar={
          <ConversationAvatar
            conversation={conversation}
            size={SUMMARY_AVATAR_SIZE}
          />
        }
        title={getConversationTitle(conversation)}
        description={t(
          conversation.type === "group"
            ? "info.notMember"
            : "info.deletedAccount",
        )}
      />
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

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
