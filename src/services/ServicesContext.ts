import { createContext } from "react";

import type { Services } from "./Services";

export const ServicesContext = createContext<Services | null>(null);
