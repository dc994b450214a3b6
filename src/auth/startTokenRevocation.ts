import { hasErrorCode } from "../api/ApiError";
import { requestApi } from "../api/client";
import { combineCleanups } from "../services/combineCleanups";
import type { Services } from "../services/Services";
import type { TokenStorage } from "../services/TokenStorage";
import { TaskQueue } from "../sync/TaskQueue";
import { useSessionStore } from "./sessionStore";

/** Revokes the tokens of ended sessions, and keeps trying across launches until the server has answered. */
export function startTokenRevocation({
  tokenStorage,
  network,
}: Services): () => void {
  const abortController = new AbortController();
  const queue = new TaskQueue(
    () => revokeTokens(tokenStorage),
    abortController.signal,
  );
  return combineCleanups([
    // The session changes at launch, when it is restored, and at sign-out.
    useSessionStore.subscribe(() => queue.schedule()),
    network.subscribe(() => queue.retryFailedTasks()),
    () => abortController.abort(),
  ]);
}

async function revokeTokens(tokenStorage: TokenStorage): Promise<void> {
  for (const token of await tokenStorage.getUnrevokedTokens()) {
    try {
      await requestApi("delete", "/auth/session", { authorization: { token } });
    } catch (error) {
      if (!hasErrorCode(error, "unauthorized", "account_suspended")) {
        throw error;
      }
    }
    const storedTokens = await tokenStorage.getUnrevokedTokens();
    await tokenStorage.setUnrevokedTokens(
      storedTokens.filter((storedToken) => storedToken !== token),
    );
  }
}
