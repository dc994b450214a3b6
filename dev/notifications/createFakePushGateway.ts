import { create } from "zustand";

import type {
  AppNotification,
  PushGateway,
} from "../../src/services/PushGateway";

/** What the system's notification list and the app icon would show. */
export const useNotificationListStore = create<{
  notifications: AppNotification[];
  badgeCount: number;
}>(() => ({
  notifications: [],
  badgeCount: 0,
}));

const messageHandlers = new Set<(notification: AppNotification) => void>();
const openHandlers = new Set<(path: string) => void>();

export function emitTestNotification(): void {
  messageHandlers.forEach((handler) =>
    handler({
      path: "/settings/notifications",
      category: "messages",
      title: "Test notification",
      body: "Tap to open the notification settings",
    }),
  );
}

export function tapNotification(path: string): void {
  openHandlers.forEach((handler) => handler(path));
}

function listOtherNotifications(path: string): AppNotification[] {
  return useNotificationListStore
    .getState()
    .notifications.filter((notification) => notification.path !== path);
}

/** Lists notifications in the dev menu and registers no token. On a phone, `deviceGateway` also shows them. */
export function createFakePushGateway(
  deviceGateway?: PushGateway,
): PushGateway {
  return {
    getToken: async () => null,
    register: async () => undefined,
    async unregister() {
      useNotificationListStore.setState(
        useNotificationListStore.getInitialState(),
      );
      await deviceGateway?.unregister();
    },
    onMessage(handler) {
      messageHandlers.add(handler);
      return () => void messageHandlers.delete(handler);
    },
    onOpen(handler) {
      openHandlers.add(handler);
      const unsubscribeFromDevice = deviceGateway?.onOpen(handler);
      return () => {
        openHandlers.delete(handler);
        unsubscribeFromDevice?.();
      };
    },
    setCategoryName: async (category, name) =>
      deviceGateway?.setCategoryName(category, name),
    async showNotification(notification) {
      useNotificationListStore.setState({
        notifications: [
          notification,
          ...listOtherNotifications(notification.path),
        ],
      });
      await deviceGateway?.showNotification(notification);
    },
    async dismissNotification(path) {
      useNotificationListStore.setState({
        notifications: listOtherNotifications(path),
      });
      await deviceGateway?.dismissNotification(path);
    },
    async setBadgeCount(badgeCount) {
      useNotificationListStore.setState({ badgeCount });
      await deviceGateway?.setBadgeCount(badgeCount);
    },
  };
}
