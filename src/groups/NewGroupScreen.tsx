import type { FlashListRef } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCurrentUser } from "../auth/sessionStore";
import { showErrorToast } from "../connection/showErrorToast";
import type { PublicUser } from "../friends/types";
import { GroupAvatar } from "../ui/avatar/GroupAvatar";
import { Button } from "../ui/Button";
import { useDiscardConfirmation } from "../ui/overlays/useDiscardConfirmation";
import { spacing } from "../ui/theme/tokens";
import { FriendSelectionScreen } from "./FriendSelectionScreen";
import { validateGroupTitle } from "./groupRules";
import { GroupTitleField } from "./GroupTitleField";
import { createGroup } from "./requests";

export function NewGroupScreen() {
  const { t } = useTranslation("groups");
  const user = useCurrentUser();
  const listRef = useRef<FlashListRef<PublicUser>>(null);
  const [title, setTitle] = useState("");
  const [selectedUsers, setSelectedUsers] = useState<PublicUser[]>([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const selectedIds = selectedUsers.map(({ id }) => id);
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: () => createGroup(title, selectedIds),
    onError: showErrorToast,
  });
  const hasChanges = title !== "" || selectedIds.length > 0;
  useDiscardConfirmation(hasChanges && !isPending && !isSuccess);

  function submitForm() {
    setIsSubmitted(true);
    if (validateGroupTitle(title)) {
      listRef.current?.scrollToTop({ animated: true });
      return;
    }
    mutate(undefined, {
      onSuccess: (groupId) => {
        router.dismissTo("/");
        router.push(`/conversations/${groupId}`);
      },
    });
  }

  return (
    <FriendSelectionScreen
      title={t("new.title")}
      memberIds={[user.id]}
      selectedUsers={selectedUsers}
      onSelectionChange={setSelectedUsers}
      listRef={listRef}
      submitButton={
        <Button
          label={t("new.submit")}
          isLoading={isPending}
          isDisabled={selectedIds.length === 0}
          onPress={submitForm}
        />
      }
    >
      <View style={styles.row}>
        <GroupAvatar members={[...selectedUsers, user]} size={78} />
        <GroupTitleField
          value={title}
          onChangeText={setTitle}
          isSubmitted={isSubmitted}
          style={styles.field}
        />
      </View>
    </FriendSelectionScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.lg },
  field: { flex: 1 },
});
