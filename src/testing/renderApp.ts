import { globSync } from "node:fs";
import path from "node:path";

import { useSessionStore } from "../auth/sessionStore";
import { RootLayout } from "../shell/RootLayout";
import { startApp } from "../shell/startApp";
import { createTestServices } from "./createTestServices";
import { renderRoutes } from "./renderRoutes";

const APP_DIRECTORY = path.join(__dirname, "../../app");

// Routes load with this module, because compiling them can exceed a test's timeout.
const routes = Object.fromEntries(
  globSync("**/*.{ts,tsx}", { cwd: APP_DIRECTORY }).map((routePath) => [
    `./${routePath}`,
    jest.requireActual(path.join(APP_DIRECTORY, routePath)),
  ]),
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
