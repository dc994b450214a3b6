import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { getErrorMessage } from "../api/getErrorMessage";
import { showToast } from "../ui/overlays/toastStore";
import { openPrivateConversation } from "./data/actions";

interface ConversationOpener {
  openConversation: (userId: string) => void;
  isOpening: boolean;
  openingUserId: string | undefined;
}

/** Navigates to the private conversation with a user, creating it if necessary. */
export function useOpenConversation(
  navigationMethod: "push" | "replace" = "push",
): ConversationOpener {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: openPrivateConversation,
  });

  function openConversation(userId: string): void {
    // Callbacks passed to `mutate` run only for the latest call, and not after unmount.
    mutate(userId, {
      onSuccess: (conversationId) =>
        router[navigationMethod](`/conversations/${conversationId}`),
      onError: (error) =>
        showToast({ message: getErrorMessage(error), kind: "error" }),
    });
  }

  return {
    openConversation,
    isOpening: isPending,
    openingUserId: isPending ? variables : undefined,
  };
}
