import { requestApi } from "../api/client";
import type { Services } from "../services/Services";
import { endSession } from "./session";
import { getSession } from "./sessionStore";

/** Ends the session at once. Offline, the token is deleted from the device without being revoked. */
export async function signOut(services: Services): Promise<void> {
  const { token } = getSession();
  requestApi("delete", "/auth/session", { authorization: { token } }).catch(
    () => undefined,
  );
  await endSession(services);
}
