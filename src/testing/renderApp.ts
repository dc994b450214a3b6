import { getMockContext } from "expo-router/testing-library";

import { useSessionStore } from "../auth/sessionStore";
import { RootLayout } from "../shell/RootLayout";
import { startApp } from "../shell/startApp";
import { createTestServices } from "./createTestServices";
import { renderRoutes } from "./renderRoutes";

// Routes load with this module, because compiling them can exceed a test's timeout.
const loadRoute = getMockContext("app");
const routes = Object.fromEntries(
  loadRoute
    .keys()
    .map((path) => [path.replace(/^\.\/|\.tsx?$/g, ""), loadRoute(path)]),
);

let stopApp: (() => void) | undefined;

afterEach(() => {
  stopApp?.();
  stopApp = undefined;
});

/**
 * Launches the whole app, with its routes and session tasks. To launch it signed in, call
 * `startTestSession` with the same `services` first.
 */
export function renderApp({ services = createTestServices(), url = "/" } = {}) {
  useSessionStore.setState(useSessionStore.getInitialState());
  stopApp = startApp(services);
  return renderRoutes({ Layout: RootLayout, routes, services, url });
}
