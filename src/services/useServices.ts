import { use } from "react";

import type { Services } from "./Services";
import { ServicesContext } from "./ServicesContext";

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error(
      "useServices was called outside a ServicesContext provider",
    );
  }
  return services;
}
