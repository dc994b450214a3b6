import { QueryClientProvider } from "@tanstack/react-query";
import { SplashScreen } from "expo-router";
import { useEffect } from "react";

import { queryClient } from "../api/queryClient";
import { useSessionStatus } from "../auth/sessionStore";
import { useIsLanguageRestored } from "../i18n/languageStore";
import { AvatarPhoto } from "../media/avatars/AvatarPhoto";
import { AvatarPhotoContext } from "../ui/avatar/AvatarPhotoContext";
import { UiProvider } from "../ui/UiProvider";
import { useIsUiReady } from "../ui/useIsUiReady";
import { RootNavigator } from "./RootNavigator";

export function RootLayout() {
  const isUiReady = useIsUiReady();
  const isLanguageRestored = useIsLanguageRestored();
  const isSessionRestored = useSessionStatus() !== "restoring";
  const isReady = isUiReady && isLanguageRestored && isSessionRestored;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <QueryClientProvider client={queryClient}>
      <AvatarPhotoContext value={AvatarPhoto}>
        <UiProvider>
          <RootNavigator />
        </UiProvider>
      </AvatarPhotoContext>
    </QueryClientProvider>
  );
}
