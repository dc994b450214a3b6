import { useServices } from "../services/useServices";
import type { RatedNumber } from "./call";
import { initiateCall } from "./initiateCall";

/** Returns a function that calls a number. It rejects with the `ApiError` of a refused call. */
export function useStartPhoneCall(): (number: RatedNumber) => Promise<void> {
  const services = useServices();
  return (phoneLeg) => initiateCall(services, { user: null, phoneLeg }, "pstn");
}
