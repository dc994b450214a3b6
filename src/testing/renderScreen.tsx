import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { queryClient } from "../api/queryClient";
import { UiProvider } from "../ui/UiProvider";
import { createTestServices } from "./createTestServices";
import { renderRoutes } from "./renderRoutes";

function ScreenLayout() {
  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>
        <Stack screenOptions={{ headerShown: false }} />
      </UiProvider>
    </QueryClientProvider>
  );
}

/**
 * Renders one screen or component inside the app's providers, with `params` as its search
 * parameters. A route that `otherRoutes` lacks is blank; assert navigation with the returned `getPathname`.
 */
export function renderScreen(
  element: ReactElement,
  { services = createTestServices(), params = {}, otherRoutes = {} } = {},
) {
  return renderRoutes({
    Layout: ScreenLayout,
    routes: {
      "./subject.tsx": { default: () => element },
      "./index.tsx": { default: () => null },
      "./[...segments].tsx": { default: () => null },
      ...otherRoutes,
    },
    services,
    url: `/subject?${new URLSearchParams(params)}`,
  });
}
