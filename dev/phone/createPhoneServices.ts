import Constants from "expo-constants";

import { createNativeServices } from "../../src/services/native/createNativeServices";
import type { Services } from "../../src/services/Services";
import { fakeBilling } from "../billing/fakeBilling";
import { getDevServerUrl } from "../getDevServerUrl";
import { createFakePushGateway } from "../notifications/createFakePushGateway";

export function createPhoneServices(): Services {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) {
    throw new Error(
      "expoConfig.hostUri is not set: load the dev entry from `npm run dev`",
    );
  }
  const services = createNativeServices(getDevServerUrl(`http://${hostUri}`));
  return {
    ...services,
    billing: fakeBilling,
    pushGateway: createFakePushGateway(services.pushGateway),
  };
}
