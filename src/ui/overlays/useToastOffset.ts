import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useToastStore } from "./toastStore";

/** Moves toasts down by `topOffset` while the calling screen is focused. */
export function useToastOffset(topOffset: number): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    useToastStore.setState({ topOffset });
    return () => {
      useToastStore.setState({ topOffset: 0 });
    };
  }, [isFocused, topOffset]);
}
