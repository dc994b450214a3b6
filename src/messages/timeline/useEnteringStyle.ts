import { useLayoutEffect } from "react";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { durations, spacing } from "../../ui/theme/tokens";

/** Fades a new row in. Reanimated's `entering` cannot, because the list recycles rows instead of mounting them. */
export function useEnteringStyle(isNew: boolean) {
  const progress = useSharedValue(isNew ? 0 : 1);

  useLayoutEffect(() => {
    if (isNew) {
      progress.set(0);
      progress.set(withTiming(1, { duration: durations.fadeMs }));
    }
  }, [isNew, progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.sm }],
  }));
}
