import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import type { PropsWithChildren } from "react";

import { queryClient } from "../api/queryClient";
import { useConversation } from "../conversations/data/useConversation";
import { useConversations } from "../conversations/data/useConversations";
import { useUnreadConversationCount } from "../conversations/data/useUnreadConversationCount";
import { useMessages } from "../messages/data/useMessages";

function QueryProvider({ children }: PropsWithChildren) {
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

/** Renders the data of the Chats list. */
export async function renderConversationList() {
  const { result } = await renderHook(() => ({
    ...useConversations(),
    unreadConversationCount: useUnreadConversationCount(),
  }));
  await advanceTime(0);
  return result;
}

/** Renders the data of the conversation screen. */
export async function renderConversation(
  conversationId: string,
  initialSequence?: number,
) {
  const { result } = await renderHook(
    () => {
      const { conversation, loadState } = useConversation(conversationId);
      const history = useMessages(conversationId, initialSequence);
      return {
        ...history,
        conversation,
        conversationLoadState: loadState,
        bodies: history.messages.map((message) => message.body),
        statuses: history.messages.map((message) => message.status),
      };
    },
    { wrapper: QueryProvider },
  );
  await advanceTime(0);
  return result;
}

/** Runs `action` and all the background work that it starts. Requires fake timers. */
export function runAndFlush(action: () => unknown): Promise<void> {
  return act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function advanceTime(durationMs: number): Promise<void> {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}
