import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";

import { requestApi } from "../../api/client";
import type { AppNotification, PushGateway } from "../PushGateway";

export function createNativePushGateway(): PushGateway {
  // In the foreground a push goes to `onMessage`, and the app decides whether to show it.
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isLocal = !isPush(notification);
      return {
        shouldShowBanner: isLocal,
        shouldShowList: isLocal,
        shouldPlaySound: isLocal,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async getToken() {
      try {
        const { data } = await Notifications.getDevicePushTokenAsync();
        return {
          platform: Platform.OS === "ios" ? "ios" : "android",
          token: String(data),
        };
      } catch {
        // The build has no Firebase configuration or no push entitlement.
        return null;
      }
    },
    async register(token, preferences) {
      await requestApi("put", "/push-registration", {
        body: { ...token, ...preferences },
      });
    },
    async unregister() {
      await Promise.allSettled([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.setBadgeCountAsync(0),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
    onMessage(handler) {
      const subscription = Notifications.addNotificationReceivedListener(
        (notification) => {
          const appNotification = parseNotification(notification);
          if (
            appNotification &&
            isPush(notification) &&
            AppState.currentState === "active"
          ) {
            handler(appNotification);
          }
        },
      );
      return () => subscription.remove();
    },
    onOpen(handler) {
      function handleResponse(
        response: Notifications.NotificationResponse | null,
      ) {
        const notification =
          response && parseNotification(response.notification);
        if (notification) {
          Notifications.clearLastNotificationResponse();
          handler(notification.path);
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    async setCategoryName(category, name) {
      if (Platform.OS === "android") {
        const { DEFAULT, HIGH } = Notifications.AndroidImportance;
        await Notifications.setNotificationChannelAsync(category, {
          name,
          importance: category === "channels" ? DEFAULT : HIGH,
        });
      }
    },
    async showNotification({ path, category, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: path,
        content: { title, body, sound: true, data: { path, category } },
        trigger: Platform.OS === "android" ? { channelId: category } : null,
      });
    },
    async dismissNotification(path) {
      // The system chooses the identifier of a push.
      for (const notification of await Notifications.getPresentedNotificationsAsync()) {
        if (parseNotification(notification)?.path === path) {
          await Notifications.dismissNotificationAsync(
            notification.request.identifier,
          );
        }
      }
    },
    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
  };
}

function isPush({ request: { trigger } }: Notifications.Notification): boolean {
  return trigger !== null && "type" in trigger && trigger.type === "push";
}

function parseNotification({
  request: { content },
}: Notifications.Notification): AppNotification | null {
  const { path, category } = (content.data ?? {}) as Partial<AppNotification>;
  // Anything but an in-app path would make the router open an external URL.
  return category && path && /^\/\w/.test(path)
    ? { path, category, title: content.title ?? "", body: content.body ?? "" }
    : null;
}
