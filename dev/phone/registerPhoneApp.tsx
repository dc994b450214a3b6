import { registerDevMenuItems } from "expo-dev-client";
import type { PropsWithChildren } from "react";

import { useSessionStatus } from "../../src/auth/sessionStore";
import { registerApp } from "../../src/shell/registerApp";
import { DevTools } from "../DevTools";
import { applyFakes } from "../fakes/applyFakes";
import { openDevMenu } from "../menu/devMenuStore";
import { createPhoneServices } from "./createPhoneServices";

/** After sign-in the app has the whole screen, and Expo's shake menu leads to the dev menu. */
function PhoneDevTools({ children }: PropsWithChildren) {
  const isSignedOut = useSessionStatus() === "signed-out";
  return <DevTools hasToolbar={isSignedOut}>{children}</DevTools>;
}

void registerDevMenuItems([
  { name: "Linnet dev menu", callback: openDevMenu, shouldCollapse: true },
]);
registerApp(applyFakes(createPhoneServices()), PhoneDevTools);
