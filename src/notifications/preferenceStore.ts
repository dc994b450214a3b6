import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type {
  NotificationCategory,
  NotificationPreferences,
} from "../services/PushGateway";

export const NOTIFICATION_CATEGORIES: NotificationCategory[] = [
  "messages",
  "groups",
  "calls",
  "friend_requests",
  "channels",
];

export const usePreferenceStore = create<NotificationPreferences>()(
  persist(
    (): NotificationPreferences => ({
      disabledCategories: [],
      showsPreviews: true,
    }),
    {
      name: "notifications",
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export function setCategoryEnabled(
  category: NotificationCategory,
  isEnabled: boolean,
): void {
  const otherCategories = usePreferenceStore
    .getState()
    .disabledCategories.filter((other) => other !== category);
  usePreferenceStore.setState({
    disabledCategories: isEnabled
      ? otherCategories
      : [...otherCategories, category],
  });
}
