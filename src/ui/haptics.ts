import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const hapticEffects = {
  longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
  threshold: () => impactAsync(ImpactFeedbackStyle.Light),
  key: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function triggerHaptic(effect: keyof typeof hapticEffects): void {
  // The promise rejects on a device without a vibration motor, which needs no handling.
  hapticEffects[effect]().catch(() => undefined);
}
