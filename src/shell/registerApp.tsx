import "../i18n/i18n";

import { registerRootComponent } from "expo";
import { ExpoRoot, SplashScreen } from "expo-router";
import { type ComponentType, Fragment, type PropsWithChildren } from "react";

import type { Services } from "../services/Services";
import { ServicesContext } from "../services/ServicesContext";
import { startApp } from "./startApp";

const routes = require.context("../../app");

/** `Wrapper` lets an entry point render its own components around the app. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  startApp(services);

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <Wrapper>
          <ExpoRoot context={routes} />
        </Wrapper>
      </ServicesContext>
    );
  });
}
