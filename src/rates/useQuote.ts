import { queryOptions, skipToken, useQuery } from "@tanstack/react-query";
import type { CountryCode } from "libphonenumber-js/max";

import { requestApi } from "../api/client";
import { queryClient } from "../api/queryClient";
import type { Schemas } from "../api/types";
import { parsePhoneNumber } from "../phone/phoneNumbers";

export type Quote = Schemas["Quote"];

function getQuoteOptions(phone: string | undefined) {
  return queryOptions({
    queryKey: ["quote", phone],
    queryFn: phone
      ? () => requestApi("get", "/rates/quote", { query: { phone } })
      : skipToken,
  });
}

/** The prices for a number as typed. Nothing is requested until the number is valid. */
export function useQuote(text: string | undefined, region?: CountryCode) {
  return useQuery(getQuoteOptions(parsePhoneNumber(text ?? "", region)?.phone));
}

/** Fetches the current prices for an E.164 number, which also updates `useQuote`. */
export function refreshQuote(phone: string): Promise<Quote> {
  return queryClient.fetchQuery(getQuoteOptions(phone));
}
