import { requestApi } from "../api/client";
import type { Services } from "../services/Services";
import { endSession } from "./session";
import { getSession } from "./sessionStore";

export async function deleteAccount(services: Services): Promise<void> {
  // The revoked socket can end the session before the response arrives, which must not abort the request.
  const { token } = getSession();
  await requestApi("delete", "/me", { authorization: { token } });
  await endSession(services);
}
