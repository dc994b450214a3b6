import type { Services } from "../services/Services";
import { endSession } from "./session";
import { getSession } from "./sessionStore";

/** Ends the session without waiting for the server. `startTokenRevocation` then revokes its token. */
export async function signOut(services: Services): Promise<void> {
  const { tokenStorage } = services;
  const { token } = getSession();
  try {
    await tokenStorage.setUnrevokedTokens([
      ...(await tokenStorage.getUnrevokedTokens()),
      token,
    ]);
  } finally {
    await endSession(services);
  }
}
