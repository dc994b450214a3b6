import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "../connection/showErrorToast";
import { useMembers } from "../conversations/data/useMembers";
import type { PublicUser } from "../friends/types";
import { Button } from "../ui/Button";
import { FriendSelectionScreen } from "./FriendSelectionScreen";
import { addMembers } from "./requests";

export function AddMembersScreen({ groupId }: { groupId: string }) {
  const { t } = useTranslation("groups");
  const [selectedUsers, setSelectedUsers] = useState<PublicUser[]>([]);
  // The server ignores present members, so the screen works before they have loaded.
  const { data: members = [] } = useMembers(groupId);
  const { mutate, isPending } = useMutation({
    mutationFn: (userIds: string[]) => addMembers(groupId, userIds),
    onError: showErrorToast,
  });

  function submitSelection() {
    mutate(
      selectedUsers.map(({ id }) => id),
      { onSuccess: () => router.dismissTo(`/conversations/${groupId}/info`) },
    );
  }

  return (
    <FriendSelectionScreen
      title={t("members.add")}
      memberIds={members.map(({ user }) => user.id)}
      selectedUsers={selectedUsers}
      onSelectionChange={setSelectedUsers}
      submitButton={
        <Button
          label={t("members.submit")}
          isLoading={isPending}
          isDisabled={selectedUsers.length === 0}
          onPress={submitSelection}
        />
      }
    />
  );
}
