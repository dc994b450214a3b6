import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Makes VoiceOver speak `message` when it appears. `aria-live` does that only on Android. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
