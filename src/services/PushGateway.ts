import type { Schemas } from "../api/types";

export type NotificationCategory = Schemas["NotificationCategory"];
type PushToken = Pick<Schemas["PushRegistrationRequest"], "platform" | "token">;
export type NotificationPreferences = Omit<
  Schemas["PushRegistrationRequest"],
  keyof PushToken
>;

export interface AppNotification {
  /** The route that a tap opens. A notification replaces an earlier one with the same path. */
  path: string;
  category: NotificationCategory;
  title: string;
  body: string;
}

/** The `on` methods return their unsubscribe function. */
export interface PushGateway {
  /** Null in a build that has no platform push service. */
  getToken(): Promise<PushToken | null>;
  /** Stores `token` on the device session, so that the server can reach a closed app. */
  register(
    token: PushToken,
    preferences: NotificationPreferences,
  ): Promise<void>;
  /** Invalidates the token, and removes every notification and the badge. */
  unregister(): Promise<void>;
  /** Receives the pushes that arrive in the foreground, which the system does not show. */
  onMessage(handler: (notification: AppNotification) => void): () => void;
  /** Receives taps, starting with the one that launched the app. */
  onOpen(handler: (path: string) => void): () => void;
  /** Names the categories in Android's notification settings. */
  setCategoryName(category: NotificationCategory, name: string): Promise<void>;
  showNotification(notification: AppNotification): Promise<void>;
  dismissNotification(path: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}
