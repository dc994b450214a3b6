// A stored message or conversation embeds each profile as it was when the server sent it. A profile has
// no revision, so the copy that arrived last is the newest, and it replaces the others in memory.
import { shallow } from "zustand/shallow";

import type { Schemas } from "../../api/types";
import type { Transaction } from "../../database/Database";
import type { ServerMessage } from "../../messages/data/types";
import { createEmitter } from "../../sync/createEmitter";

type Profile = Schemas["PublicUser"];

const profilesById = new Map<string, Profile>();
const profileEmitter = createEmitter<Profile[]>();

/** Calls its listener with the new and changed profiles. */
export const subscribeToProfiles = profileEmitter.subscribe;

/** `users` must come from a response or an event, never from a cache. */
export function updateProfiles(users: Profile[]): void {
  const changedProfiles: Profile[] = [];
  for (const { id, displayName, handle, avatarUrl } of users) {
    const profile = { id, displayName, handle, avatarUrl };
    if (!shallow(profilesById.get(id), profile)) {
      profilesById.set(id, profile);
      changedProfiles.push(profile);
    }
  }
  if (changedProfiles.length > 0) {
    profileEmitter.publish(changedProfiles);
  }
}

export function getLatestProfile(user: Profile): Profile {
  // A deleted account has no name, and a late response must not restore it.
  return user.displayName === "" ? user : (profilesById.get(user.id) ?? user);
}

export function listMessageProfiles({
  sender,
  quote,
  systemEvent,
}: ServerMessage): Profile[] {
  return [
    sender,
    ...(quote ? [quote.sender] : []),
    ...(systemEvent?.users ?? []),
  ];
}

export function applyLatestProfiles(message: ServerMessage): ServerMessage {
  const { sender, quote, systemEvent } = message;
  return {
    ...message,
    sender: getLatestProfile(sender),
    quote: quote && { ...quote, sender: getLatestProfile(quote.sender) },
    systemEvent: systemEvent && {
      ...systemEvent,
      users: systemEvent.users.map(getLatestProfile),
    },
  };
}

export function saveProfiles(
  transaction: Transaction,
  profiles: Profile[],
): Promise<void> {
  return transaction.execute(
    "INSERT OR REPLACE INTO profiles (id, data) SELECT value ->> 'id', value FROM json_each(?)",
    [JSON.stringify(profiles)],
  );
}

/** Keeps the profiles that have arrived since the app started. */
export async function restoreProfiles(transaction: Transaction): Promise<void> {
  const storedProfiles = await transaction.selectDocuments<Profile>(
    "SELECT data FROM profiles",
  );
  transaction.runAfterCommit(() =>
    storedProfiles
      .filter(({ id }) => !profilesById.has(id))
      .forEach((profile) => profilesById.set(profile.id, profile)),
  );
}

export function resetProfiles(): void {
  profilesById.clear();
}
