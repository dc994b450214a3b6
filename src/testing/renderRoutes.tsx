import { configure, render } from "@testing-library/react-native";
import { ExpoRoot, usePathname } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import type { ComponentType } from "react";

import { queryClient } from "../api/queryClient";
import type { Services } from "../services/Services";
import { ServicesContext } from "../services/ServicesContext";
import { closeActionSheet } from "../ui/overlays/actionSheetStore";
import { resolveConfirmation } from "../ui/overlays/dialogStore";
import { dismissToast } from "../ui/overlays/toastStore";

configure({ asyncUtilTimeout: 10_000 });

// A finite gcTime starts timers that keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => {
  queryClient.clear();
  closeActionSheet();
  resolveConfirmation(false);
  dismissToast();
});

interface RenderRoutesOptions {
  Layout: ComponentType;
  /** Components or route modules, by their path under app/. */
  routes: Record<string, ComponentType | object>;
  services: Services;
  url: string;
}

/** Renders the real router. Unlike expo-router's `renderRouter`, it does not install fake timers. */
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

  const context = getMockContext({ ...routes, _layout: ObservedLayout });
  await render(
    <ServicesContext value={services}>
      <ExpoRoot context={context} location={url} />
    </ServicesContext>,
  );
  return { services, getPathname: () => pathname };
}
