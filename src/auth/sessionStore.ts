import { create } from "zustand";

import type { ApiResponse } from "../api/types";

export type CurrentUser = ApiResponse<"get", "/me">;

/** The steps between a verified code and the signed-in app, named after their routes. */
export type OnboardingStep = "language" | "profile-setup";

export type SessionStatus =
  "restoring" | "signed-out" | OnboardingStep | "signed-in";

export interface Session {
  token: string;
  user: CurrentUser;
  onboardingStep: OnboardingStep | null;
}

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** The user of the session that just ended, for screens that render once more before they unmount. */
  previousUser: CurrentUser | null;
}

/** Written only by `session.ts`, which keeps it consistent with storage and the API client. */
export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  previousUser: null,
}));

export function selectSessionStatus({
  isRestored,
  session,
}: SessionState): SessionStatus {
  if (session) {
    return session.onboardingStep ?? "signed-in";
  }
  return isRestored ? "signed-out" : "restoring";
}

export function useSessionStatus(): SessionStatus {
  return useSessionStore(selectSessionStatus);
}

/** For code that runs only while a session exists, such as session tasks. */
export function getSession(): Session {
  const { session } = useSessionStore.getState();
  if (!session) {
    throw new Error("getSession was called without a session");
  }
  return session;
}

/** The user's own record, for screens that are shown only while a session exists. */
export function useCurrentUser(): CurrentUser {
  const user = useSessionStore(
    (state) => state.session?.user ?? state.previousUser,
  );
  if (!user) {
    throw new Error("useCurrentUser was called without a session");
  }
  return user;
}

/** Tells a stopping session task whether its user has signed out, or the app is only stopping. */
export function hasSignedOut(userId: string): boolean {
  return useSessionStore.getState().session?.user.id !== userId;
}
