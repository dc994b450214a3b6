import { LocaleProvider, Stack, ThemeProvider } from "expo-router";

import { useSessionStatus } from "../auth/sessionStore";
import { useNavigationTheme } from "../ui/theme/useNavigationTheme";
import { useLayoutDirection } from "./useLayoutDirection";

export function RootNavigator() {
  const isSignedIn = useSessionStatus() === "signed-in";
  const navigationTheme = useNavigationTheme();
  const direction = useLayoutDirection();

  return (
    <ThemeProvider value={navigationTheme}>
      <LocaleProvider direction={direction}>
        <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
          <Stack.Protected guard={isSignedIn} redirectTo="(onboarding)">
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn} redirectTo="(main)">
            <Stack.Screen name="(onboarding)" />
          </Stack.Protected>
        </Stack>
      </LocaleProvider>
    </ThemeProvider>
  );
}
