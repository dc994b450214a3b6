import { useMemo } from "react";

import { searchContacts } from "../contacts/buildContacts";
import { useContactStore } from "../contacts/contactStore";
import { type SmsRecord, useSmsThreads } from "./smsQueries";

/** The latest SMS of each thread whose contact name or number matches `searchText`. */
export function useSmsThreadSearch(searchText: string): SmsRecord[] {
  const { data: latestRecords } = useSmsThreads();
  const contactsByPhone = useContactStore((state) => state.contactsByPhone);

  return useMemo(() => {
    const threads = (latestRecords ?? []).map((record) => ({
      record,
      phone: record.to,
      normalizedName: contactsByPhone.get(record.to)?.normalizedName ?? "",
    }));
    return searchContacts(threads, searchText).map(({ record }) => record);
  }, [contactsByPhone, latestRecords, searchText]);
}
