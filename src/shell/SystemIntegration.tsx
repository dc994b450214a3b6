import { useChannelNotifications } from "../notifications/useChannelNotifications";
import { useFriendRequestNotifications } from "../notifications/useFriendRequestNotifications";
import { useNotificationRouting } from "../notifications/useNotificationRouting";
import { useQuickActionRouting } from "./quickActions";

/** A separate component, so that these subscriptions do not re-render the navigator. */
export function SystemIntegration() {
  useNotificationRouting();
  useChannelNotifications();
  useFriendRequestNotifications();
  useQuickActionRouting();
  return null;
}
