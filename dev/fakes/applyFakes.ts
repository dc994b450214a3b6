import type { Services } from "../../src/services/Services";
import { createFakeWebRtc } from "../calls/createFakeWebRtc";
import { createFakeAppLifecycle } from "./createFakeAppLifecycle";
import { createFakeNetwork } from "./createFakeNetwork";
import { createFakePermissions } from "./createFakePermissions";

/** Adds the fakes that the browser preview and the phone share. */
export function applyFakes(services: Services): Services {
  return {
    ...services,
    appLifecycle: createFakeAppLifecycle(services.appLifecycle),
    network: createFakeNetwork(services.network),
    permissions: createFakePermissions(services.permissions),
    webRtc: createFakeWebRtc(services.webRtc),
  };
}
