import { create } from "zustand";

import { getSession } from "../auth/sessionStore";
import { getHomeRegion } from "../phone/getHomeRegion";
import { subscribeToForeground } from "../services/AppLifecycle";
import type { Services } from "../services/Services";
import { buildContacts, type Contact } from "./buildContacts";

type ContactServices = Pick<Services, "addressBook" | "permissions">;

interface ContactState {
  status: "loading" | "undetermined" | "denied" | "error" | "loaded";
  /** In order of name. Contacts are never written to the app's storage. */
  contactsByPhone: ReadonlyMap<string, Contact>;
  /** The address book that `contactsByPhone` was built from. */
  entriesJson: string | null;
}

export const useContactStore = create<ContactState>(() => ({
  status: "loading",
  contactsByPhone: new Map(),
  entriesJson: null,
}));

/** Incremented to discard the result of a load that is still running. */
let latestLoadId = 0;

async function readContactState({
  addressBook,
  permissions,
}: ContactServices): Promise<Partial<ContactState>> {
  const status = await permissions.get("contacts");
  if (status !== "granted") {
    return { ...useContactStore.getInitialState(), status };
  }

  const entries = await addressBook.listEntries();
  const entriesJson = JSON.stringify(entries);
  if (entriesJson === useContactStore.getState().entriesJson) {
    return { status: "loaded" };
  }
  const region = getHomeRegion(getSession().user.phone);
  const contacts = await buildContacts(entries, region);
  return {
    status: "loaded",
    contactsByPhone: new Map(contacts.map((item) => [item.phone, item])),
    entriesJson,
  };
}

/** Reads the address book if the permission is already granted. It never prompts. */
export async function loadContacts(services: ContactServices): Promise<void> {
  const loadId = ++latestLoadId;
  const state = await readContactState(services).catch(() => null);
  if (loadId === latestLoadId) {
    useContactStore.setState(state ?? { status: "error" });
  }
}

export async function requestContacts(services: ContactServices) {
  await services.permissions.request("contacts");
  await loadContacts(services);
}

/** The session task that reloads contacts on foreground, when they or the permission may have changed. */
export function startContacts(services: Services): () => void {
  void loadContacts(services);
  const unsubscribe = subscribeToForeground(
    services.appLifecycle,
    () => void loadContacts(services),
  );
  return () => {
    unsubscribe();
    latestLoadId++;
    useContactStore.setState(useContactStore.getInitialState());
  };
}
