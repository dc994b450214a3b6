import { loadContacts } from "../../contacts/contactStore";
import type { Quote } from "../../rates/useQuote";
import type { AddressBookEntry } from "../../services/AddressBook";
import { createTestServices } from "../../testing/createTestServices";
import { fakeServer } from "../../testing/fakeServer";
import { startTestSession } from "../../testing/startTestSession";
import { closeBuyCredit } from "../purchase/buyCreditStore";

export const MOBILE_PHONE = "+61491570157";
export const MUM = { name: "Mum", phoneNumbers: [MOBILE_PHONE] };

export function serveBalance(balanceCents: number): void {
  fakeServer.onRequest("get", "/credit", {
    balanceCents,
    usualPhone: MOBILE_PHONE,
  });
}

export function serveQuote(overrides: Partial<Quote> = {}): void {
  fakeServer.onRequest("get", "/rates/quote", ({ query }) => ({
    phone: query.phone,
    region: "AU",
    lineType: "mobile",
    perMinuteCents: 6,
    smsCents: 5,
    free: false,
    ...overrides,
  }));
}

/** Makes the server accept any receipt, with `balanceCents` as the result. */
export function acceptPurchases(balanceCents: number): void {
  fakeServer.onRequest("post", "/purchases", () => {
    serveBalance(balanceCents);
    return { balanceCents };
  });
}

/** Signs in a user whose calls cost 6 cents a minute, and whose SMS cost 5 cents a segment. */
export async function startCreditSession({
  balanceCents = 843,
  addressBookEntries = [] as AddressBookEntry[],
} = {}) {
  closeBuyCredit();
  serveBalance(balanceCents);
  serveQuote();
  fakeServer.onRequest("post", "/contacts/matches", { items: [] });
  fakeServer.onRequest("get", "/credit/packs", {
    items: [499, 999, 1999].map((cents) => ({
      id: `credit_${cents}`,
      priceCents: cents,
      creditCents: cents,
    })),
  });

  const services = createTestServices();
  services.addressBook.listEntries.mockResolvedValue(addressBookEntries);
  await startTestSession(services);
  await loadContacts(services);
  fakeServer.connectClient();
  return services;
}
