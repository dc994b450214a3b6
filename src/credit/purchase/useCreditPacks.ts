import { useQuery } from "@tanstack/react-query";

import { requestApi } from "../../api/client";
import type { Schemas } from "../../api/types";
import type { Billing, StorePack } from "../../services/Billing";
import { useServices } from "../../services/useServices";

export type CreditPack = Schemas["CreditPack"] & StorePack;

/** The server defines each pack's credit, and the store its local price. */
async function fetchCreditPacks(billing: Billing): Promise<CreditPack[]> {
  const { items } = await requestApi("get", "/credit/packs");
  const packIds = items.map((pack) => pack.id);
  const storePacks = await billing.listPacks(packIds);
  if (storePacks.length === 0) {
    throw new Error(`The store sells none of packIds=${packIds.join(",")}`);
  }
  return items.flatMap((pack) => {
    const storePack = storePacks.find(({ id }) => id === pack.id);
    return storePack ? { ...pack, ...storePack } : [];
  });
}

export function useCreditPacks() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ["creditPacks"],
    queryFn: () => fetchCreditPacks(billing),
  });
}
