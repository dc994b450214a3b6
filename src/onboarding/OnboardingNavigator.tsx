import { Stack } from "expo-router";

import { useSessionStore } from "../auth/sessionStore";
import { useSignInStore } from "./signInStore";

/** Shows the step that the stored session names, so that a reload or restart resumes there. */
export function OnboardingNavigator() {
  const routeName = useSessionStore(
    (state) => state.session?.onboardingStep ?? "welcome",
  );
  const hasCodeRequest = useSignInStore((state) => state.codeRequest !== null);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={routeName === "welcome"} redirectTo={routeName}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected
        guard={routeName === "welcome" && hasCodeRequest}
        redirectTo={routeName}
      >
        <Stack.Screen name="code" />
      </Stack.Protected>
      <Stack.Protected guard={routeName === "language"} redirectTo={routeName}>
        <Stack.Screen name="language" />
      </Stack.Protected>
      <Stack.Protected
        guard={routeName === "profile-setup"}
        redirectTo={routeName}
      >
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
    </Stack>
  );
}
