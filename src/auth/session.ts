import AsyncStorage from "@react-native-async-storage/async-storage";

import { authorizeRequests, setServerUrl } from "../api/client";
import type { Services } from "../services/Services";
import { type Session, useSessionStore } from "./sessionStore";

const ACCOUNT_STORAGE_KEY = "account";

type SessionServices = Pick<Services, "serverUrl" | "tokenStorage">;
/** The part of a session that is not secret. */
type StoredAccount = Omit<Session, "token">;

let deauthorizeRequests: (() => void) | undefined;

/** Configures the API client and loads the stored session, without using the network. Call it once at launch. */
export async function restoreSession(services: SessionServices): Promise<void> {
  setServerUrl(services.serverUrl);
  // Unreadable storage leads to sign-in instead of blocking the launch.
  const session = await readStoredSession(services).catch(() => null);
  activateSession(services, session);
}

export async function startSession(
  services: SessionServices,
  session: Session,
): Promise<void> {
  await services.tokenStorage.setToken(session.token);
  await storeAccount(session);
  activateSession(services, session);
}

export async function updateSession(
  changes: Partial<StoredAccount>,
): Promise<void> {
  const { session } = useSessionStore.getState();
  if (session) {
    const updatedSession = { ...session, ...changes };
    useSessionStore.setState({ session: updatedSession });
    await storeAccount(updatedSession);
  }
}

/** Ends the session on this device and aborts its requests. */
export async function endSession(services: SessionServices): Promise<void> {
  activateSession(services, null);
  await Promise.all([
    AsyncStorage.removeItem(ACCOUNT_STORAGE_KEY),
    services.tokenStorage.deleteToken(),
  ]);
}

function activateSession(
  services: SessionServices,
  session: Session | null,
): void {
  deauthorizeRequests?.();
  deauthorizeRequests = session
    ? authorizeRequests(session.token, () => void endSession(services))
    : undefined;
  useSessionStore.setState((state) => ({
    isRestored: true,
    session,
    previousUser: state.session?.user ?? state.previousUser,
  }));
}

async function readStoredSession({
  tokenStorage,
}: SessionServices): Promise<Session | null> {
  const [token, accountJson] = await Promise.all([
    tokenStorage.getToken(),
    AsyncStorage.getItem(ACCOUNT_STORAGE_KEY),
  ]);
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  return token && accountJson
    ? { token, ...(JSON.parse(accountJson) as StoredAccount) }
    : null;
}

function storeAccount({ user, onboardingStep }: StoredAccount): Promise<void> {
  return AsyncStorage.setItem(
    ACCOUNT_STORAGE_KEY,
    JSON.stringify({ user, onboardingStep }),
  );
}
