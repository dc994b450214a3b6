import type { CountryCode } from "libphonenumber-js/max";

import { getDeviceRegion } from "./countries";
import { parsePhoneNumber } from "./phoneNumbers";

/** The region in which a user's national numbers are interpreted. */
export function getHomeRegion(ownPhone: string): CountryCode {
  return parsePhoneNumber(ownPhone)?.region ?? getDeviceRegion();
}
