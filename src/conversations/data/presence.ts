import { create } from "zustand";

import { requestApi } from "../../api/client";
import { useConnectionStore } from "../../api/connectionStore";

/** Whether each friend is online, by user id. */
const usePresenceStore = create<Record<string, boolean>>(() => ({}));

/** False while this device is disconnected, when it cannot know. */
export function useIsOnline(userId: string | undefined): boolean {
  const isOnline = usePresenceStore(
    (presence) => userId !== undefined && presence[userId] === true,
  );
  return useConnectionStore((state) => isOnline && state.isSocketConnected);
}

export function setPresence(userId: string, isOnline: boolean): void {
  usePresenceStore.setState({ [userId]: isOnline });
}

export async function fetchPresence(): Promise<void> {
  const { onlineUserIds } = await requestApi("get", "/presence");
  usePresenceStore.setState(
    Object.fromEntries(onlineUserIds.map((userId) => [userId, true])),
    true,
  );
}

export function resetPresenceStore(): void {
  usePresenceStore.setState({}, true);
}
