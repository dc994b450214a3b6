import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { requestApi } from "../api/client";
import type { Schemas } from "../api/types";
import type { Contact } from "./buildContacts";
import { useContactStore } from "./contactStore";

const MAX_PHONES_PER_REQUEST = 5_000;
// The server limits how many numbers a user can match in a day.
const MATCHES_STALE_TIME_MS = 12 * 60 * 60 * 1000;
// Exceeds any E.164 number, and twice its value is still a safe integer.
const CHECKSUM_MODULUS = 2 ** 51;

type UsersByPhone = Record<string, Schemas["PublicUser"]>;

export interface MatchedContact extends Contact {
  /** Set if the number belongs to a Linnet user. */
  user?: Schemas["PublicUser"];
}

async function fetchMatches(phones: string[]): Promise<UsersByPhone> {
  const usersByPhone: UsersByPhone = {};
  for (let start = 0; start < phones.length; start += MAX_PHONES_PER_REQUEST) {
    const batch = phones.slice(start, start + MAX_PHONES_PER_REQUEST);
    const { items } = await requestApi("post", "/contacts/matches", {
      body: { phones: batch },
    });
    Object.assign(
      usersByPhone,
      Object.fromEntries(items.map(({ index, user }) => [batch[index], user])),
    );
  }
  return usersByPhone;
}

/** Identifies a set of numbers in a query key, which is persisted, without storing them. */
function computeChecksum(phones: string[]): number {
  return phones.reduce(
    (sum, phone) => (sum + Number(phone)) % CHECKSUM_MODULUS,
    0,
  );
}

/** The device's contacts with their Linnet users. Without the permission the list is empty. */
export function useContacts() {
  const { status, contactsByPhone } = useContactStore();
  const phones = useMemo(() => [...contactsByPhone.keys()], [contactsByPhone]);
  const checksum = useMemo(() => computeChecksum(phones), [phones]);
  const { data: usersByPhone, error: matchError } = useQuery({
    queryKey: ["contactMatches", checksum],
    queryFn: () => fetchMatches(phones),
    enabled: phones.length > 0,
    placeholderData: keepPreviousData,
    staleTime: MATCHES_STALE_TIME_MS,
  });

  const contacts = useMemo(
    () =>
      [...contactsByPhone.values()].map((contact): MatchedContact => ({
        ...contact,
        user: usersByPhone?.[contact.phone],
      })),
    [contactsByPhone, usersByPhone],
  );
  return { status, contacts, usersByPhone, matchError };
}
