import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While `isActive`, Android's back action calls `onBack`. The latest overlay to activate wins. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => {
      subscription.remove();
    };
  }, [isActive]);
}
