import { useMutation } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";

import { showErrorToast } from "../connection/showErrorToast";
import { openPrivateConversation } from "./data/actions";

const CONVERSATION_ROUTE_NAME = "conversations/[id]/index";
const NEW_CONVERSATION_ROUTE_NAME = "conversations/new";

interface ConversationOpener {
  openConversation: (userId: string) => void;
  isOpening: boolean;
  openingUserId: string | undefined;
}

/** Navigates to the private conversation with a user, creating it if necessary. */
export function useOpenConversation(
  navigationMethod: "push" | "replace" = "push",
): ConversationOpener {
  const navigation = useNavigation();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: openPrivateConversation,
  });

  /** Goes back to the conversation if it is already in the stack. */
  function showConversation(conversationId: string): void {
    const routes = [...(navigation.getState()?.routes ?? [])].reverse();
    const depth = routes.findIndex(
      ({ name, params = {} }) =>
        name === CONVERSATION_ROUTE_NAME &&
        "id" in params &&
        params.id === conversationId,
    );
    if (depth > 0) {
      router.dismiss(depth);
      return;
    }
    // A screen opened from New chat completes that flow, so both leave the stack.
    if (
      navigationMethod === "replace" &&
      routes[1]?.name === NEW_CONVERSATION_ROUTE_NAME
    ) {
      router.dismiss();
    }
    router[navigationMethod](`/conversations/${conversationId}`);
  }

  function openConversation(userId: string): void {
    // Callbacks passed to `mutate` run only for the latest call, and not after unmount.
    mutate(userId, {
      onSuccess: showConversation,
      onError: showErrorToast,
    });
  }

  return {
    openConversation,
    isOpening: isPending,
    openingUserId: isPending ? variables : undefined,
  };
}
