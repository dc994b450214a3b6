import { startSession } from "../auth/session";
import type { CurrentUser, OnboardingStep } from "../auth/sessionStore";
import type { Services } from "../services/Services";

export function createCurrentUser(
  overrides: Partial<CurrentUser> = {},
): CurrentUser {
  return {
    id: "00000000-0000-4000-8000-000000000001",
    phone: "+12025550100",
    displayName: "Sam Okafor",
    handle: "sam_okafor",
    pin: "K7MQ4XTD",
    avatarUrl: null,
    language: "en",
    nearbyVisible: false,
    findableByPhone: true,
    isProfileComplete: true,
    createdAt: "2026-01-01T00:00:00Z",
    ...overrides,
  };
}

/** Signs a user in without the server, and returns that user. */
export async function startTestSession(
  services: Services,
  overrides: Partial<CurrentUser> = {},
  onboardingStep: OnboardingStep | null = null,
): Promise<CurrentUser> {
  const user = createCurrentUser(overrides);
  await startSession(services, {
    token: `token-${user.id}`,
    user,
    onboardingStep,
  });
  return user;
}
