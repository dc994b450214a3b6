import { Stack } from "expo-router";

export function MainNavigator() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
