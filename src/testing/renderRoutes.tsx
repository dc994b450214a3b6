import { render } from "@testing-library/react-native";
import { ExpoRoot, usePathname } from "expo-router";
import type { ComponentType } from "react";

import { queryClient } from "../api/queryClient";
import type { Services } from "../services/Services";
import { ServicesContext } from "../services/ServicesContext";
import { closeOverlays } from "../ui/overlays/closeOverlays";
import { dismissToast } from "../ui/overlays/toastStore";

beforeEach(() => {
  queryClient.clear();
  closeOverlays();
  dismissToast();
});

/** By path under app/, such as "./settings/index.tsx". */
type RouteModules = Record<string, { default: ComponentType }>;

/** Builds what Metro's `require.context` returns. */
function createRouteContext(routes: RouteModules) {
  return Object.assign((path: string) => routes[path], {
    id: "routes",
    keys: () => Object.keys(routes),
    resolve: (path: string) => path,
  });
}

interface RenderRoutesOptions {
  Layout: ComponentType;
  routes: RouteModules;
  services: Services;
  url: string;
}

/** Renders the real router. Unlike expo-router's `renderRouter`, it fakes neither timers nor Reanimated. */
export async function renderRoutes({
  Layout,
  routes,
  services,
  url,
}: RenderRoutesOptions) {
  let pathname = url;

  function ObservedLayout() {
    pathname = usePathname();
    return <Layout />;
  }

  const context = createRouteContext({
    ...routes,
    "./_layout.tsx": { ...routes["./_layout.tsx"], default: ObservedLayout },
  });
  await render(
    <ServicesContext value={services}>
      <ExpoRoot context={context} location={url} />
    </ServicesContext>,
  );
  return { services, getPathname: () => pathname };
}
