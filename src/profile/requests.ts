import { requestApi } from "../api/client";
import type { ApiRequest } from "../api/types";
import { updateSession } from "../auth/session";

export async function updateProfile(
  changes: ApiRequest<"patch", "/me">["body"],
): Promise<void> {
  await updateSession({
    user: await requestApi("patch", "/me", { body: changes }),
  });
}

export async function regeneratePin(): Promise<void> {
  await updateSession({ user: await requestApi("post", "/me/pin") });
}

export async function fetchHandleSuggestion(
  displayName: string,
): Promise<string> {
  const { handle } = await requestApi("get", "/handles/suggestion", {
    query: { displayName },
  });
  return handle;
}

export async function fetchHandleAvailability(
  handle: string,
): Promise<boolean> {
  const { isAvailable } = await requestApi("get", "/handles/availability", {
    query: { handle },
  });
  return isAvailable;
}
